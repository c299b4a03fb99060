import {randomInt, timingSafeEqual} from 'node:crypto';
import {sql} from 'kysely';
import {CODE_DIGITS} from '@vereda/domain/accounts/codes';
import {toInstant} from '@vereda/domain/time/units';
import type {Transaction} from '../platform/transaction';

const TRIES_PER_CODE = 5;

const hashOf = ({keyring}: Transaction, email: string, code: string) =>
  keyring.fingerprint(`code/${email}/${code}`);

export const stillWorks = (now: string) =>
  sql<boolean>`(expires_at > ${now} and tries_left > 0)`;

export const newCode = () =>
  String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

/** A user has one code at a time, good only with the email that it was sent to. */
export async function keepCode(
  tx: Transaction,
  user: {id: string; email: string},
  code: string,
  lifeMs: number,
) {
  const fresh = {
    codeHash: hashOf(tx, user.email, code),
    expiresAt: toInstant(Date.parse(tx.now) + lifeMs),
    triesLeft: TRIES_PER_CODE,
  };
  await tx.db
    .insertInto('mailedCodes')
    .values({userId: user.id, ...fresh})
    .onConflict(conflict => conflict.column('userId').doUpdateSet(fresh))
    .execute();
}

/** Uses up one try. It runs the same statement whether or not the email has an account. */
export async function isCode(tx: Transaction, email: string, code: string) {
  const typedHash = hashOf(tx, email, code);
  const live = await tx.db
    .updateTable('mailedCodes')
    .from('users')
    .set(eb => ({triesLeft: eb('triesLeft', '-', 1)}))
    .whereRef('users.id', '=', 'userId')
    .where('email', '=', email)
    .where(stillWorks(tx.now))
    .returning('codeHash')
    .executeTakeFirst();
  return live !== undefined && timingSafeEqual(live.codeHash, typedHash);
}

export async function dropCode(tx: Transaction, userId: string) {
  await tx.db.deleteFrom('mailedCodes').where('userId', '=', userId).execute();
}
