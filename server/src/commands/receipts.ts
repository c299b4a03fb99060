import {createInterface} from 'node:readline';
import {toInstant} from '@vereda/domain/time/units';
import {listReceipts} from '../privacy/receipts';
import {replayReceipts} from '../privacy/replay';
import {withServices, type Command} from './command';

export const printReceipts: Command = {
  summary:
    'Print a receipt for every erasure and deactivation so far. They name nobody',
  run: withServices(async services => {
    const now = toInstant(services.clock.now());
    for (const receipt of await listReceipts(services, now)) {
      console.log(receipt);
    }
  }),
};

export const replay: Command = {
  summary:
    'After a restore, erase and deactivate again by the receipts in any text on standard input',
  run: withServices(async services => {
    const {receipts, erased, deactivated, hasAdministrator} =
      await replayReceipts(services, createInterface({input: process.stdin}));
    console.log(
      `Receipts read: ${receipts}. Records erased again: ${erased}. Users deactivated again: ${deactivated}.`,
    );
    if (!hasAdministrator) {
      console.log('No administrator is left. Run create-admin.');
    }
  }),
};
