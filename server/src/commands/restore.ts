import {createInterface} from 'node:readline';
import {toInstant} from '@vereda/domain/time/units';
import {hasAdministrator} from '../accounts/store';
import {audit} from '../platform/audit';
import {SetupError} from '../platform/settings';
import type {Services} from '../platform/subject';
import {markRestoreFinished} from '../privacy/origin';
import {listReceipts} from '../privacy/receipts';
import {replayReceipts} from '../privacy/replay';
import {withServices, type Command} from './command';
import {endAllSignIns, SIGN_INS_ENDED} from './endSignIns';

const NO_RECEIPTS = '--no-receipts';

export const printReceipts: Command = {
  summary:
    'Print a receipt for every erasure and change to an account so far. They name nobody',
  run: withServices(async services => {
    const now = toInstant(services.clock.now());
    for (const receipt of await listReceipts(services, now)) {
      console.log(receipt);
    }
  }),
};

async function replayInput(services: Services) {
  const input = createInterface({input: process.stdin});
  const {receipts, erased, accounts} = await replayReceipts(services, input);
  if (receipts === 0) {
    throw new SetupError(
      `The input holds no receipt. If none was issued since the backup, add ${NO_RECEIPTS}.`,
    );
  }
  console.log(`Receipts read: ${receipts}. Records erased again: ${erased}.`);
  accounts.forEach(line => console.log(line));
}

export const finishRestore: Command = {
  usage: `[${NO_RECEIPTS}]`,
  summary:
    'Make a restored backup safe to serve: replay the receipts on standard input, and end every sign-in',
  run: withServices(async (services, args) => {
    if (args.some(arg => arg !== NO_RECEIPTS)) {
      throw new SetupError(
        `Give the receipts on standard input. The only argument is ${NO_RECEIPTS}.`,
      );
    }
    if (args.length === 0) {
      await replayInput(services);
    }
    await services.write(async tx => {
      await audit(tx, null, 'backupRestored');
      await endAllSignIns(tx);
      await markRestoreFinished(tx);
    });
    console.log(SIGN_INS_ENDED);
    if (!(await hasAdministrator(services))) {
      console.log('No administrator is left. Run create-admin.');
    }
  }),
};
