import {checkToken} from '@vereda/domain/accounts/auth';
import {Api} from '../api/Api';
import type {Device} from '../device';
import {codeOf} from '../Fault';
import type {Vaults} from '../vault/Vaults';
import {Credentials} from './Credentials';

/** On a shared phone, wipes the vaults of deactivated users who are not the one signed in. */
export async function wipeDeactivatedOthers(device: Device, vaults: Vaults) {
  for (const userId of vaults.userIds.filter(
    id => id !== vaults.currentUserId,
  )) {
    try {
      const vault = await vaults.open(userId);
      const credentials = vault && (await Credentials.load(device, vault));
      vault?.close();
      if (credentials) {
        await new Api(device, credentials).call(checkToken, {});
      }
    } catch (error) {
      if (codeOf(error) === 'user_deactivated') {
        await vaults.wipe(userId);
      }
    }
  }
}
