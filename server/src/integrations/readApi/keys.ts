import {sql} from 'kysely';
import type {ApiKey} from '@vereda/domain/integrations/apiKeys';
import {MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {Refusal} from '@vereda/domain/wire/errors';
import {isActiveAdmin} from '../../accounts/store';
import {audit} from '../../platform/audit';
import {hashToken, newToken} from '../../platform/sealing/tokens';
import type {Services} from '../../platform/subject';
import type {Reader, Transaction} from '../../platform/transaction';

const ENDING_LENGTH = 4;

const selectKeys = ({db}: Reader) =>
  db
    .selectFrom('apiKeys')
    .innerJoin('users', 'users.id', 'apiKeys.createdBy')
    .selectAll('apiKeys')
    .select(
      sql<ApiKey['status']>`case
        when revoked then 'revoked'
        when ${isActiveAdmin} then 'active'
        else 'suspended'
      end`.as('status'),
    );

export const readKeys = (reader: Reader) =>
  selectKeys(reader)
    .orderBy('revoked')
    .orderBy('apiKeys.createdAt', 'desc')
    .execute();

export async function makeKey(
  tx: Transaction,
  wanted: Pick<ApiKey, 'id' | 'name' | 'createdBy'>,
) {
  const key = `vereda_${newToken()}`;
  const row = {
    ...wanted,
    keyHash: hashToken(key),
    ending: key.slice(-ENDING_LENGTH),
    createdAt: tx.now,
  };
  const stored = await tx.db
    .insertInto('apiKeys')
    .values(row)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(row)
        .where('apiKeys.lastUsedAt', 'is', null)
        .where('apiKeys.revoked', '=', false),
    )
    .returning('id')
    .executeTakeFirst();
  if (!stored) {
    throw new Refusal('wrong_state', 'This key has been used or revoked.');
  }
  await audit(tx, wanted.createdBy, 'apiKeyCreated', wanted.id);
  return key;
}

/** Revokes one key or, given no id, every key. */
export async function revokeKeys(
  tx: Transaction,
  actorId: string | null,
  id?: string,
) {
  const revoked = await tx.db
    .updateTable('apiKeys')
    .set({revoked: true})
    .where(eb => eb.and({id, revoked: false}))
    .returning('id')
    .execute();
  for (const key of revoked) {
    await audit(tx, actorId, 'apiKeyRevoked', key.id);
  }
}

/** The id of the key, if it is active. */
export async function identifyKey(services: Services, key: string) {
  const found = await selectKeys(services)
    .where('keyHash', '=', hashToken(key))
    .executeTakeFirst();
  if (found?.status !== 'active') {
    return null;
  }
  const nowMs = services.clock.now();
  if ((found.lastUsedAt ?? '') < toInstant(nowMs - MINUTE_MS)) {
    await services.db
      .updateTable('apiKeys')
      .set({lastUsedAt: toInstant(nowMs)})
      .where('id', '=', found.id)
      .execute();
  }
  return found.id;
}
