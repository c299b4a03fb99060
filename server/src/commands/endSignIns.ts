import {revokeKeys} from '../integrations/readApi/keys';
import {audit} from '../platform/audit';
import type {Transaction} from '../platform/transaction';
import {withServices, type Command} from './command';

export const SIGN_INS_ENDED =
  'Everyone must sign in again, and API keys must be made anew.';

export async function endAllSignIns(tx: Transaction) {
  await tx.db.deleteFrom('mailedCodes').execute();
  await tx.db
    .updateTable('sessions')
    .set({revoked: true})
    .where('revoked', '=', false)
    .execute();
  await revokeKeys(tx, null);
  await audit(tx, null, 'signedOutEverywhere');
}

export const endSignIns: Command = {
  summary:
    'Revoke every token, mailed code and API key. Phones lock, and keep unsent work',
  run: withServices(async ({write}) => {
    await write(endAllSignIns);
    console.log(SIGN_INS_ENDED);
  }),
};
