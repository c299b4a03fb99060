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
import {
  findReceipts,
  isAccountChange,
  isErasure,
  type Erasure,
  type Fact,
} from './receipts';
import {replayAccountChange} from './replayAccounts';

/** Gives whether there was anything left to do. */
type Replay = (
  services: Services,
  tx: Transaction,
  fact: Fact,
) => Promise<boolean>;

const ERASE_AGAIN: Record<Erasure, Replay> = {
  async 'erased:applicant'(services, tx, {key: id}) {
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

  async 'erased:user'(services, tx, {key: id, at}) {
    // Goes before the usual steps, which would spare the backup's only administrator.
    const found = await tx.db
      .updateTable('users')
      .set({active: false})
      .where(eb => eb.and({id, erased: false}))
      .where('createdAt', '<=', at)
      .returning('id')
      .executeTakeFirst();
    if (found) {
      await eraseUser(services, tx, null, id);
    }
    return Boolean(found);
  },

  async 'erased:number'(_services, tx, {key, at}) {
    await barIdNumber(tx, Buffer.from(key, 'base64url'), at);
    return false;
  },
};

async function readFacts(
  {keyring}: Services,
  lines: AsyncIterable<string> | Iterable<string>,
) {
  const facts: Fact[] = [];
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber += 1;
    for (const fact of findReceipts(keyring, line)) {
      if (!fact) {
        throw new SetupError(
          `The receipt on line ${lineNumber} is cut short, altered or from another installation. Nothing was changed.`,
        );
      }
      facts.push(fact);
    }
  }
  return facts;
}

/** Takes receipts in any order and any number of times, among any other text. */
export async function replayReceipts(
  services: Services,
  lines: AsyncIterable<string> | Iterable<string>,
) {
  const facts = await readFacts(services, lines);
  let erased = 0;
  for (const fact of facts.filter(isErasure)) {
    if (
      await services.write(tx => ERASE_AGAIN[fact.kind](services, tx, fact))
    ) {
      erased += 1;
    }
  }
  const accounts = new Set<string>();
  for (const fact of facts.filter(isAccountChange)) {
    const told = await services.write(tx =>
      replayAccountChange(tx, fact, facts),
    );
    if (told) {
      accounts.add(told);
    }
  }
  return {receipts: facts.length, erased, accounts: [...accounts].sort()};
}
