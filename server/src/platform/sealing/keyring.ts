import {createHmac} from 'node:crypto';
import {sql} from 'kysely';
import type {Database} from '../database/connect';
import {SetupError} from '../settings';
import {newKey, open, seal} from './seal';

export const MASTER_ID_BYTES = 4;

export interface Keyring {
  /** Leads everything that the current master key has wrapped. */
  currentId: Buffer;
  /** Seals a key or secret under the master key, bound to its row's id. */
  wrap(secret: Buffer, rowId: string): Buffer;
  unwrap(wrapped: Buffer, rowId: string): Buffer;
  /** A keyed hash, to match a value without storing it. It survives rotation. */
  fingerprint(value: string): Buffer;
}

const FINGERPRINT_KEY_ID = 'fingerprint';

const hmac = (key: Buffer, value: string) =>
  createHmac('sha256', key).update(value).digest();

const idOf = (masterKey: Buffer) =>
  hmac(masterKey, 'master key id').subarray(0, MASTER_ID_BYTES);

/** Refuses to open unless it is given every master key that the database uses. */
export async function openKeyring(
  trx: Database,
  current: Buffer,
  other?: Buffer,
): Promise<Keyring> {
  const currentId = idOf(current);
  const otherId = other && idOf(other);

  function masterKey(id: Buffer) {
    const key = currentId.equals(id) ? current : otherId?.equals(id) && other;
    if (!key) {
      throw new SetupError(
        'This database is sealed with a master key that is neither MASTER_KEY nor OTHER_MASTER_KEY.',
      );
    }
    return key;
  }
  const wrap = (secret: Buffer, rowId: string) =>
    Buffer.concat([currentId, seal(current, secret, rowId)]);
  const unwrap = (wrapped: Buffer, rowId: string) =>
    open(
      masterKey(wrapped.subarray(0, MASTER_ID_BYTES)),
      wrapped.subarray(MASTER_ID_BYTES),
      rowId,
    );

  // A stronger lock would wait for a running backup to end.
  await sql`lock table master_keys in exclusive mode`.execute(trx);
  const inUse = await trx.selectFrom('masterKeys').select('id').execute();
  inUse.forEach(({id}) => masterKey(id));
  await trx
    .insertInto('masterKeys')
    .values({id: currentId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await trx
    .insertInto('serverKeys')
    .values({
      id: FINGERPRINT_KEY_ID,
      wrappedKey: wrap(newKey(), FINGERPRINT_KEY_ID),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const {wrappedKey} = await trx
    .selectFrom('serverKeys')
    .select('wrappedKey')
    .where('id', '=', FINGERPRINT_KEY_ID)
    .executeTakeFirstOrThrow();
  const fingerprintKey = unwrap(wrappedKey, FINGERPRINT_KEY_ID);

  return {
    currentId,
    wrap,
    unwrap,
    fingerprint: value => hmac(fingerprintKey, value),
  };
}
