import {lockUser} from '../accounts/store';
import {PREPARED} from '../platform/database/statements';
import {newKey} from '../platform/sealing/seal';
import type {Reader, Transaction} from '../platform/transaction';

/** Under its agent's id. */
export interface Trail {
  id: string;
  key: Buffer;
  sealedTally: Buffer | null;
}

/** Puts one agent's shifts, pings and erasure in a line. False once they are deactivated. */
export const lockTrail = async (tx: Transaction, agentId: string) =>
  (await lockUser(tx, agentId)).active;

export async function findTrail(
  {db, keyring}: Reader,
  id: string,
): Promise<Trail | undefined> {
  const row = await db
    .selectFrom('trails')
    .select(['wrappedKey', 'sealedTally'])
    .where('id', '=', id)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return row && {...row, id, key: keyring.unwrap(row.wrappedKey, id)};
}

export function startTrail(tx: Transaction, id: string): Trail {
  const key = newKey();
  tx.send(
    tx.db
      .insertInto('trails')
      .values({id, wrappedKey: tx.keyring.wrap(key, id)}),
  );
  return {id, key, sealedTally: null};
}

/** It holds positions, and rests on the shifts as they were. The next ping makes another. */
export const forgetTally = (tx: Transaction, agentId: string) =>
  tx.send(
    tx.db
      .updateTable('trails')
      .set({sealedTally: null})
      .where('id', '=', agentId),
  );
