import {sql, type SelectQueryBuilder} from 'kysely';
import type {Paging} from '@vereda/domain/integrations/readApi';
import type {Tables} from '../../platform/database/connect';

/** Pages go by id, which no edit changes, so a walk neither skips nor repeats a record. */
export async function pageOf<
  Table extends keyof Tables,
  Row extends {id: string},
>(query: SelectQueryBuilder<Tables, Table, Row>, {after, limit}: Paging) {
  const rest = after ? query.where(sql<boolean>`id > ${after}`) : query;
  const rows = await rest
    .orderBy(sql`id`)
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {items: rows.slice(0, limit), next: last?.id ?? null};
}
