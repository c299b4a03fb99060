import pg from 'pg';
import {BUILT_IN_METRICS} from '@vereda/domain/metrics/builtIns';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';
import {EVERYONE} from '../platform/feed/streams';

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

    -- The built-in definitions are the first step of everyone's stream.
    insert into feed (entity_id, stream, seq, entity, state)
      select id, '${EVERYONE}', row_number() over (order by id), 'metricDefinition', 'shared'
      from metric_definitions;
    insert into feed_heads select '${EVERYONE}', count(*) from metric_definitions;
    insert into feed_steps select stream, seq, random() * 2 ^ 47, now() from feed_heads;

    -- With the figures in the index, a month is read without its wide, sealed rows.
    drop index applications_submitted_at_idx;
    create index on applications (submitted_at) include (agent_id, product_id, term, status, amount);
    create index on appointments (start);
  `,
};
