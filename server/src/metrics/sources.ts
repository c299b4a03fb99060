import {sql, type RawBuilder} from 'kysely';
import type {ColumnName} from '@vereda/domain/metrics/columns';
import type {MetricSource} from '@vereda/domain/records/metricDefinition';
import type {Tables} from '../platform/database/connect';

type Sql = RawBuilder<unknown>;

export interface Source {
  table: keyof Tables;
  /** Whether a row counts in the days of a relation named `span`. */
  isInSpan: Sql;
  count: Sql;
}

export const SOURCES: {
  [Name in MetricSource]: Source & {columns: Record<ColumnName<Name>, Sql>};
} = {
  applications: {
    table: 'applications',
    // A draft has no such time, so it falls on no day.
    isInSpan: sql`submitted_at >= span.starts and submitted_at < span.ends`,
    count: sql`count(*)`,
    columns: {
      status: sql`status`,
      productId: sql`product_id`,
      amount: sql`amount`,
      term: sql`term::numeric`,
    },
  },
  appointments: {
    table: 'appointments',
    isInSpan: sql`start >= span.starts and start < span.ends`,
    count: sql`count(*)`,
    columns: {
      status: sql`status`,
      productId: sql`product_id`,
      checkIn: sql`case
        when checked_in_at is null then null
        when check_in_flags = '{}' then 'clean'
        else 'flagged'
      end`,
      durationMin: sql`duration_min::numeric`,
    },
  },
  pings: {
    table: 'pingDays',
    isInSpan: sql`day between span.first_day and span.last_day`,
    count: sql`sum(pings)`,
    columns: {distanceKm: sql`distance_m * 0.001`, pings: sql`pings::numeric`},
  },
};
