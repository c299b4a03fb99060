import type {RoutePlan} from '@vereda/domain/routes/day';
import type {Refusal} from '@vereda/domain/wire/errors';
import {Api} from '../api/Api';
import type {Device} from '../device';
import {Notices} from '../records/Notices';
import {Records} from '../records/Records';
import {Attachments} from '../sync/Attachments';
import type {SyncContext} from '../sync/context';
import {CorrectedClock} from '../sync/CorrectedClock';
import {SyncEngine} from '../sync/SyncEngine';
import {Tracker} from '../tracking/Tracker';
import {keptStore, type KeptStore} from '../vault/keptStore';
import {SealedFiles} from '../vault/SealedFiles';
import type {Vault} from '../vault/Vault';
import type {Credentials} from './Credentials';

/** All that belongs to the signed-in user. It keeps working while the screen is locked. */
export interface Workspace extends SyncContext {
  credentials: Credentials;
  attachments: Attachments;
  sync: SyncEngine;
  tracker: Tracker;
  routePlan: KeptStore<RoutePlan>;
  newId(): string;
  close(): void;
}

export async function openWorkspace(
  device: Device,
  vault: Vault,
  credentials: Credentials,
  onRefusal: (refusal: Refusal) => void,
): Promise<Workspace> {
  const newId = () => device.ciphers.randomUuid();
  const {user} = credentials.state.getState();
  const files = await SealedFiles.open(device, vault);
  const clock = new CorrectedClock(device.clock, vault.slot('clockCorrection'));
  const records = new Records(vault, clock, newId);
  await records.load();
  const context: SyncContext = {
    device,
    vault,
    clock,
    records,
    files,
    user: () => records.get('user', user.id) ?? user,
    notices: new Notices(vault),
    api: new Api(device, {token: credentials.token, onRefusal}),
  };
  const attachments = new Attachments(context);
  const sync = new SyncEngine(context, attachments);
  const tracker = new Tracker(context, sync);
  tracker.start();
  return {
    ...context,
    credentials,
    attachments,
    sync,
    tracker,
    routePlan: keptStore(vault.slot('routePlan')),
    newId,
    close() {
      tracker.stop();
      sync.stop();
      context.api.close();
      vault.close();
    },
  };
}
