import type {ExportOrder} from '@vereda/domain/integrations/exports';
import {MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {Refusal} from '@vereda/domain/wire/errors';
import {isActiveAdmin} from '../../accounts/store';
import {audit} from '../../platform/audit';
import {hashToken, newToken} from '../../platform/sealing/tokens';
import type {Transaction} from '../../platform/transaction';
import type {Viewer} from '../../platform/viewer';

const LINK_LIFE_MS = 2 * MINUTE_MS;

export async function issueLink(
  tx: Transaction,
  {sessionId}: Viewer,
  wanted: ExportOrder,
) {
  const token = newToken();
  const expiresAt = toInstant(Date.parse(tx.now) + LINK_LIFE_MS);
  await tx.db
    .deleteFrom('exportLinks')
    .where('expiresAt', '<', tx.now)
    .execute();
  await tx.db
    .insertInto('exportLinks')
    .values({tokenHash: hashToken(token), sessionId, wanted, expiresAt})
    .execute();
  return {token, expiresAt};
}

/** Uses a link up, and records the export against whoever ordered it. */
export async function spendLink(tx: Transaction, token: string) {
  const link = await tx.db
    .deleteFrom('exportLinks')
    .using('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .whereRef('sessions.id', '=', 'exportLinks.sessionId')
    .where('exportLinks.tokenHash', '=', hashToken(token))
    .where('exportLinks.expiresAt', '>=', tx.now)
    .where('sessions.revoked', '=', false)
    .where(isActiveAdmin)
    .returning(['wanted', 'userId'])
    .executeTakeFirst();
  if (!link) {
    throw new Refusal(
      'not_found',
      'This link has been used or has expired. Ask for the export again in Vereda.',
    );
  }
  await audit(tx, link.userId, `${link.wanted.kind}Exported`);
  return link.wanted;
}
