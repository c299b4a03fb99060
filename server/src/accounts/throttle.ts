import {sql} from 'kysely';
import {HOUR_MS, MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Services} from '../platform/subject';
import type {Reader, Transaction} from '../platform/transaction';

// Every limit is for one email, so colleagues behind one address never lock each other
// out. One source gets only part of it, so a stranger does not lock out the owner either.
const LIMITS = {
  password: {windowMs: 15 * MINUTE_MS, fromOneSource: 8, inAll: 24},
  code: {windowMs: 15 * MINUTE_MS, fromOneSource: 8, inAll: 24},
  resetMail: {windowMs: HOUR_MS, fromOneSource: 4, inAll: 6},
};

interface Try {
  kind: keyof typeof LIMITS;
  email: string;
  /** A network address, or a session. */
  source: string;
}

const hashesOf = ({keyring}: Reader, {kind, email, source}: Try) => ({
  emailHash: keyring.fingerprint(`try/${kind}/${email}`),
  sourceHash: keyring.fingerprint(`source/${source}`),
});

async function refuseIfSpent(reader: Reader, attempt: Try, now: string) {
  const {emailHash, sourceHash} = hashesOf(reader, attempt);
  const {fromOneSource, inAll} = LIMITS[attempt.kind];
  const counted = await reader.db
    .selectFrom('countedTries')
    .select('sourceHash')
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', now)
    .execute();
  const own = counted.filter(row => row.sourceHash.equals(sourceHash));
  if (counted.length >= inAll || own.length >= fromOneSource) {
    throw new Refusal('rate_limited');
  }
}

/** Spares the cost of hashing a password. It is `takeTurn` that holds the limit. */
export const refuseEarly = (services: Services, attempt: Try) =>
  refuseIfSpent(services, attempt, toInstant(services.clock.now()));

/** Tries at one email get their verdicts one by one, however many processes took them. */
export async function takeTurn(tx: Transaction, attempt: Try) {
  const lock = hashesOf(tx, attempt).emailHash.readBigInt64BE();
  await sql`select pg_advisory_xact_lock(${lock})`.execute(tx.db);
  await refuseIfSpent(tx, attempt, tx.now);
}

export async function countTry(tx: Transaction, attempt: Try) {
  const expiresAt = toInstant(
    Date.parse(tx.now) + LIMITS[attempt.kind].windowMs,
  );
  await tx.db
    .insertInto('countedTries')
    .values({...hashesOf(tx, attempt), expiresAt})
    .execute();
}

/** Judges a try in its turn. A refusal that `judge` returns is counted, committed and thrown. */
export async function countingFailures<Result>(
  {write}: Services,
  attempt: Try,
  judge: (tx: Transaction) => Promise<Result | Refusal>,
) {
  const verdict = await write(async tx => {
    await takeTurn(tx, attempt);
    const result = await judge(tx);
    if (result instanceof Refusal) {
      await countTry(tx, attempt);
    }
    return result;
  });
  if (verdict instanceof Refusal) {
    throw verdict;
  }
  return verdict;
}

export async function forgiveTries(tx: Transaction, attempt: Try) {
  await tx.db
    .deleteFrom('countedTries')
    .where('emailHash', '=', hashesOf(tx, attempt).emailHash)
    .execute();
}

export async function pruneTries({db, clock}: Services) {
  await db
    .deleteFrom('countedTries')
    .where('expiresAt', '<=', toInstant(clock.now()))
    .execute();
}
