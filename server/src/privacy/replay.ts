import {loadAdministrators} from '../accounts/store';
import {audit} from '../platform/audit';
import {EVERYONE} from '../platform/feed/streams';
import {SetupError} from '../platform/settings';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import {
  barIdNumber,
  eraseApplicants,
  eraseUser,
  holdOffApplicants,
} from './erase';
import {findReceipts, type Erasure} from './receipts';

/** Gives whether there was anything left to erase. */
type Replay = (
  services: Services,
  tx: Transaction,
  erasure: Erasure,
) => Promise<boolean>;

const REPLAYS: Record<Erasure['kind'], Replay> = {
  async applicant(services, tx, {key: id}) {
    await holdOffApplicants(tx);
    const stored = await tx.db
      .selectFrom('applicants')
      .select('wrappedKey')
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (stored && !stored.wrappedKey) {
      return false;
    }
    if (!stored) {
      // Captured after the backup. An empty row, in anyone's name, stops a phone sending them back.
      const createdBy = tx.db.selectFrom('users').select('id').limit(1);
      await tx.db
        .insertInto('applicants')
        .values({id, createdBy, updatedAt: tx.now})
        .execute();
    }
    await eraseApplicants(services, tx, null, [id]);
    // The backup does not know which phones received them after it was taken.
    tx.feed.publish(EVERYONE, 'applicant', id, 'erased');
    return true;
  },

  async user(services, tx, {key: id}) {
    // Deactivated first, or the backup's only administrator would be spared.
    const stored = await tx.db
      .updateTable('users')
      .set({active: false})
      .where(eb => eb.and({id, erased: false}))
      .returning('id')
      .executeTakeFirst();
    if (stored) {
      await eraseUser(services, tx, null, id);
    }
    return Boolean(stored);
  },

  async number(_services, tx, {key, at}) {
    await barIdNumber(tx, Buffer.from(key, 'base64url'), at);
    return false;
  },
};

async function readErasures(
  {keyring}: Services,
  lines: AsyncIterable<string> | Iterable<string>,
) {
  const erasures: Erasure[] = [];
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber += 1;
    for (const erasure of findReceipts(keyring, line)) {
      if (!erasure) {
        throw new SetupError(
          `The receipt on line ${lineNumber} is cut short, altered or from another installation. Nothing was erased.`,
        );
      }
      erasures.push(erasure);
    }
  }
  if (erasures.length === 0) {
    throw new SetupError('The input holds no erasure receipt.');
  }
  return erasures;
}

/** Takes receipts in any order and any number of times, among any other text. */
export async function replayReceipts(
  services: Services,
  lines: AsyncIterable<string> | Iterable<string>,
) {
  const erasures = await readErasures(services, lines);
  await services.write(tx => audit(tx, null, 'backupRestored'));
  let erased = 0;
  for (const erasure of erasures) {
    const replay = REPLAYS[erasure.kind];
    if (await services.write(tx => replay(services, tx, erasure))) {
      erased += 1;
    }
  }
  const administrators = await loadAdministrators(services);
  return {
    receipts: erasures.length,
    erased,
    hasAdministrator: administrators.some(({active}) => active),
  };
}
