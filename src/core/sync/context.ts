import type {User} from '@vereda/domain/records/user';
import type {Api} from '../api/Api';
import type {Device} from '../device';
import type {Notices} from '../records/Notices';
import type {Records} from '../records/Records';
import type {SealedFiles} from '../vault/SealedFiles';
import type {Vault} from '../vault/Vault';
import type {CorrectedClock} from './CorrectedClock';

/** What syncing works on, all of it one user's. */
export interface SyncContext {
  device: Device;
  user(): User;
  vault: Vault;
  files: SealedFiles;
  records: Records;
  notices: Notices;
  clock: CorrectedClock;
  api: Api;
}
