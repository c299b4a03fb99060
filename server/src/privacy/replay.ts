import {loadAdministrators} from '../accounts/store';
import {reviseUser} from '../accounts/users';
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
import {findReceipts, readAccountChanges, type Fact} from './receipts';

/** Gives whether there was anything left to do. */
type Replay = (
  services: Services,
  tx: Transaction,
  fact: Fact,
) => Promise<boolean>;

/** Goes before the usual steps, which would spare the backup's only administrator. */
async function forceInactive(
  {db}: Transaction,
  user: {id: string; erased?: boolean; active?: boolean},
) {
  const {numUpdatedRows} = await db
    .updateTable('users')
    .set({active: false})
    .where(eb => eb.and(user))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

const REPLAYS: Record<Fact['kind'], Replay> = {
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

  async 'erased:user'(services, tx, {key: id}) {
    const isFound = await forceInactive(tx, {id, erased: false});
    if (isFound) {
      await eraseUser(services, tx, null, id);
    }
    return isFound;
  },

  async 'deactivated:user'(_services, tx, {key: id}) {
    const isFound = await forceInactive(tx, {id, active: true});
    if (isFound) {
      await reviseUser(tx, null, id, {active: false});
      await audit(tx, null, 'userDeactivated', id);
    }
    return isFound;
  },

  // It only overrules a deactivation. With a later receipt missing, it would let a leaver in.
  'reactivated:user': async () => false,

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
  if (facts.length === 0) {
    throw new SetupError('The input holds no receipt.');
  }
  return facts;
}

/** Takes receipts in any order and any number of times, among any other text. */
export async function replayReceipts(
  services: Services,
  lines: AsyncIterable<string> | Iterable<string>,
) {
  const facts = await readFacts(services, lines);
  await services.write(tx => audit(tx, null, 'backupRestored'));
  const returns = [...facts, ...(await readAccountChanges(services))].filter(
    ({kind}) => kind === 'reactivated:user',
  );
  const done = {erased: 0, deactivated: 0};
  for (const fact of facts) {
    const isDeactivation = fact.kind === 'deactivated:user';
    if (
      isDeactivation &&
      returns.some(({key, at}) => key === fact.key && at > fact.at)
    ) {
      continue;
    }
    if (await services.write(tx => REPLAYS[fact.kind](services, tx, fact))) {
      done[isDeactivation ? 'deactivated' : 'erased'] += 1;
    }
  }
  const administrators = await loadAdministrators(services);
  return {
    receipts: facts.length,
    ...done,
    hasAdministrator: administrators.some(({active}) => active),
  };
}
