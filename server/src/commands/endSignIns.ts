import {revokeKeys} from '../integrations/readApi/keys';
import {audit} from '../platform/audit';
import {withServices, type Command} from './command';

export const endSignIns: Command = {
  summary:
    'Revoke every token, mailed code and API key. Phones lock, and keep unsent work',
  run: withServices(async ({write}) => {
    await write(async tx => {
      await tx.db.deleteFrom('mailedCodes').execute();
      await tx.db
        .updateTable('sessions')
        .set({revoked: true})
        .where('revoked', '=', false)
        .execute();
      await revokeKeys(tx, null);
      await audit(tx, null, 'signedOutEverywhere');
    });
    console.log('Everyone must sign in again, and API keys must be made anew.');
  }),
};
