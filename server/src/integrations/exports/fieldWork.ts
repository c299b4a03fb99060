import {sql, type SelectQueryBuilder} from 'kysely';
import {spanOf, type Span} from '@vereda/domain/time/calendar';
import type {Tables} from '../../platform/database/connect';
import {anyOf} from '../../platform/database/rows';
import type {Reader} from '../../platform/transaction';
import {selectApplications, selectVisits} from '../facts';
import {applicationColumns, visitColumns, type Column} from './columns';
import type {ExportContext} from './context';
import type {Table} from './table';
import {MAX_XLSX_ROWS} from './xlsx';

const ID_BYTES = 16;
const PAGE_BYTES = 1000 * ID_BYTES;

interface Source<Name extends keyof Tables, Row> {
  select(reader: Reader, span?: Span): SelectQueryBuilder<Tables, Name, Row>;
  timeColumn: keyof Row & string;
  columns: Column<Row>[];
}

/**
 * Lists the rows first, as packed ids, so that one which moves during a slow download
 * comes exactly once, and no database connection waits on the downloader.
 */
async function tableOf<Name extends keyof Tables, Row>(
  {reader, institution, from, to, format}: ExportContext,
  {select, timeColumn, columns}: Source<Name, Row>,
): Promise<Table> {
  const inOrder = sql`${sql.ref(timeColumn)}, id`;
  const listed = select(reader, {
    from: spanOf(from, 'day', institution.timeZone).from,
    to: spanOf(to, 'day', institution.timeZone).to,
  }).limit(format === 'xlsx' ? MAX_XLSX_ROWS + 1 : null);
  const {ids} = await reader.db
    .selectNoFrom(
      sql<Buffer>`(
        select coalesce(string_agg(uuid_send(id), '' order by ${inOrder}), '')
        from ${listed} listed
      )`.as('ids'),
    )
    .executeTakeFirstOrThrow();

  async function* pages() {
    for (let at = 0; at < ids.length; at += PAGE_BYTES) {
      const page = ids.toString('hex', at, at + PAGE_BYTES).match(/.{32}/g);
      const rows = await select(reader)
        .where(sql<boolean>`id = ${anyOf(page ?? [])}`)
        .orderBy(inOrder)
        .execute();
      yield rows.map(row => columns.map(([, cellOf]) => cellOf(row)));
    }
  }
  return {
    headings: columns.map(([heading]) => heading),
    rowCount: ids.length / ID_BYTES,
    pages: pages(),
  };
}

export const applicationsTable = (context: ExportContext) =>
  tableOf(context, {
    select: selectApplications,
    timeColumn: 'submittedAt',
    columns: applicationColumns(context),
  });

export const visitsTable = (context: ExportContext) =>
  tableOf(context, {
    select: selectVisits,
    timeColumn: 'start',
    columns: visitColumns(context),
  });
