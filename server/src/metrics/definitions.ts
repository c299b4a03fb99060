import {builtInsFirst} from '@vereda/domain/metrics/builtIns';
import {
  MAX_TARGET,
  metricProblems,
  type MetricProblem,
} from '@vereda/domain/metrics/problems';
import {
  MAX_METRICS,
  type MetricDefinition,
} from '@vereda/domain/records/metricDefinition';
import {isOlderEdit} from '@vereda/domain/sync/edits';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import {byId} from '../platform/database/rows';
import {saveRows} from '../platform/database/saveRows';
import {EVERYONE} from '../platform/feed/streams';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';

const FAULTS: Record<MetricProblem, string> = {
  field: 'A sum or an average needs one of its source’s numbers',
  filter: 'Does not fit the source’s fields',
  numerator: 'A rate needs a condition that fits the source’s fields',
  target: `Must be from 0 to ${MAX_TARGET}, or to 1 for a rate`,
};

export function refusalOf(definition: MetricDefinition) {
  const faults = metricProblems(definition).map(
    problem => `${problem}: ${FAULTS[problem]}`,
  );
  return faults.length > 0
    ? new Refusal('invalid_request', faults.join('; '))
    : undefined;
}

export async function readDefinitions({db}: Reader) {
  const rows = await db
    .selectFrom('metricDefinitions')
    .select('record')
    .execute();
  return rows.map(row => row.record).sort(builtInsFirst);
}

export const loadDefinitions = async (reader: Reader, ids: string[]) =>
  (await readDefinitions(reader)).filter(({id}) => ids.includes(id));

export async function saveDefinition(
  tx: Transaction,
  viewer: Viewer,
  sent: MetricDefinition,
) {
  const {id, updatedAt = tx.now} = sent;
  const record = {...sent, updatedAt};
  const locked = byId(
    await tx.db
      .selectFrom('metricDefinitions')
      .selectAll()
      .orderBy('id')
      .forNoKeyUpdate()
      .execute(),
  );
  const stored = locked.get(id)?.record;
  if (stored && isOlderEdit(record, stored)) {
    return new Refusal('superseded', undefined, stored);
  }
  if (!stored && locked.size >= MAX_METRICS) {
    return new Refusal(
      'invalid_request',
      `An institution can have ${MAX_METRICS} metrics at most.`,
    );
  }
  const refusal = refusalOf(record);
  if (refusal) {
    return refusal;
  }
  saveRows(tx, 'metricDefinitions', [{id, record}], locked);
  await audit(tx, viewer.id, 'metricChanged', id);
  tx.feed.publish(EVERYONE, 'metricDefinition', id);
}

export async function deleteDefinition(
  tx: Transaction,
  viewer: Viewer,
  {id}: {id: string},
) {
  const deleted = await tx.db
    .deleteFrom('metricDefinitions')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (deleted) {
    await audit(tx, viewer.id, 'metricRemoved', id);
    tx.feed.withdraw(EVERYONE, 'metricDefinition', id);
  }
}
