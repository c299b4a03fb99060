import {randomUUID} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import {DAY_MS, HOUR_MS, MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {Refusal} from '@vereda/domain/wire/errors';
import {pullChanges, pushItems} from '@vereda/domain/wire/sync';
import {PREPARED} from '../platform/database/statements';
import {bearerOf} from '../platform/http/Api';
import {hashToken, newToken} from '../platform/sealing/tokens';
import type {Services} from '../platform/subject';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';

const UNUSED_LIFE_MS = 30 * DAY_MS;
const SYNC_PATHS = new Set<string | undefined>([
  pullChanges.path,
  pushItems.path,
]);

export async function startSession(tx: Transaction, userId: string) {
  const sessionId = randomUUID();
  const token = newToken();
  await tx.db
    .insertInto('sessions')
    .values({
      id: sessionId,
      userId,
      tokenHash: hashToken(token),
      lastUsedAt: tx.now,
    })
    .execute();
  return {sessionId, token};
}

export async function endSessions(
  tx: Transaction,
  userId: string,
  keptSessionId: string | null = null,
) {
  await tx.db
    .updateTable('sessions')
    .set({revoked: true})
    .where('userId', '=', userId)
    .where('revoked', '=', false)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

export async function withScope(
  {db}: Reader,
  user: Omit<Viewer, 'teamIds' | 'agentIds'>,
): Promise<Viewer> {
  const {id, name, role, sessionId} = user;
  const members =
    role === 'supervisor'
      ? await db
          .selectFrom('teams')
          .leftJoin('users', join =>
            join
              .onRef('users.teamId', '=', 'teams.id')
              .on('users.role', '=', 'agent'),
          )
          .select(['teams.id as teamId', 'users.id as agentId'])
          .where(sql<boolean>`${id} = any(teams.supervisor_ids)`)
          .orderBy('users.id')
          .execute()
      : [];
  return {
    id,
    name,
    role,
    sessionId,
    teamIds: [...new Set(members.map(member => member.teamId))],
    agentIds:
      role === 'agent' ? [id] : members.flatMap(member => member.agentId ?? []),
  };
}

export async function identify(
  services: Services,
  request: FastifyRequest,
): Promise<Viewer | Refusal> {
  const {db, clock} = services;
  const token = bearerOf(request);
  const found =
    token &&
    (await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select([
        'users.id',
        'sessions.id as sessionId',
        'name',
        'role',
        'active',
        'lastSyncAt',
        'lastUsedAt',
        'revoked',
      ])
      .where('tokenHash', '=', hashToken(token))
      .modifyEnd(PREPARED)
      .executeTakeFirst());
  if (found && !found.active) {
    return new Refusal('user_deactivated');
  }
  const isOlderThan = (at: string | null, ageMs: number) =>
    !at || clock.now() - Date.parse(at) > ageMs;
  if (
    !found ||
    found.revoked ||
    isOlderThan(found.lastUsedAt, UNUSED_LIFE_MS)
  ) {
    return new Refusal('unauthenticated');
  }

  // Syncing is what keeps a token alive. Both stamps are coarse, to spare the database.
  if (SYNC_PATHS.has(request.routeOptions.url)) {
    const now = toInstant(clock.now());
    if (isOlderThan(found.lastUsedAt, HOUR_MS)) {
      await db
        .updateTable('sessions')
        .set({lastUsedAt: now})
        .where('id', '=', found.sessionId)
        .execute();
    }
    if (isOlderThan(found.lastSyncAt, MINUTE_MS / 2)) {
      await db
        .updateTable('users')
        .set({lastSyncAt: now})
        .where('id', '=', found.id)
        .execute();
    }
  }
  return withScope(services, found);
}
