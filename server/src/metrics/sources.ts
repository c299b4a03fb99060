import {sql, type RawBuilder} from 'kysely';
import type {ColumnName} from '@vereda/domain/metrics/columns';
import type {MetricSource} from '@vereda/domain/records/metricDefinition';
import type {Tables} from '../platform/database/connect';

type Sql = RawBuilder<unknown>;

export interface Source {
  table: keyof Tables;
  /** The column that says which day a row counts on. */
  time: Sql;
  timeType: 'timestamptz' | 'date';
  count: Sql;
}

export const SOURCES: {
  [Name in MetricSource]: Source & {columns: Record<ColumnName<Name>, Sql>};
} = {
  applications: {
    table: 'applications',
    // A draft has none, so it falls on no day.
    time: sql`submitted_at`,
    timeType: 'timestamptz',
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
    time: sql`start`,
    timeType: 'timestamptz',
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
    time: sql`day`,
    timeType: 'date',
    count: sql`sum(pings)`,
    columns: {distanceKm: sql`distance_m * 0.001`, pings: sql`pings::numeric`},
  },
};
