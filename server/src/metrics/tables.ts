import pg from 'pg';
import {BUILT_IN_METRICS} from '@vereda/domain/metrics/builtIns';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';

declare module '../platform/database/connect' {
  interface Tables {
    metricDefinitions: {id: string; record: MetricDefinition};
  }
}

const builtIns = pg.escapeLiteral(
  JSON.stringify(Object.values(BUILT_IN_METRICS)),
);

export const migrations = {
  '001-l-metrics': `
    create table metric_definitions (id uuid primary key, record jsonb not null);
    insert into metric_definitions
      select (value ->> 'id')::uuid, value from jsonb_array_elements(${builtIns});

  `,
};
