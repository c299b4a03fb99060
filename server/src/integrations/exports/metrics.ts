import Big from 'big.js';
import {stockNameOf} from '@vereda/domain/metrics/builtIns';
import {unitOf, type Unit} from '@vereda/domain/metrics/columns';
import {pool, valueOf, type Tally} from '@vereda/domain/metrics/formula';
import {eachDay} from '@vereda/domain/metrics/periods';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';
import {readDefinitions} from '../../metrics/definitions';
import {tallyByAgent, tallyByDay} from '../../metrics/tallies';
import type {ExportContext} from './context';
import {numberCell, type Cell, type Table} from './table';

interface Breakdown {
  headings: string[];
  rows: {labels: Cell[]; keys: string[]}[];
  tallyOf(definition: MetricDefinition, key: string): Tally;
}

async function breakDown(
  {reader, institution, by, words, staff, from, to, today}: ExportContext,
  formulas: MetricDefinition[],
): Promise<Breakdown> {
  const question = {formulas, timeZone: institution.timeZone};
  // As on the Metrics screen, visits booked for days to come do not count yet.
  const days = {from, to: to < today ? to : today};
  if (by === 'day') {
    return {
      headings: [words.day],
      rows: eachDay(days).map(day => ({
        labels: [{type: 'day', value: day}],
        keys: [day],
      })),
      tallyOf: await tallyByDay(reader, question, eachDay(days)),
    };
  }
  const tallyOf = await tallyByAgent(reader, question, days);
  const agents = [...staff.values()].filter(
    ({id, role, active}) =>
      (role === 'agent' && active) ||
      formulas.some(formula => tallyOf(formula, id).count > 0),
  );
  if (by === 'agent') {
    const rows = agents.map(({id, name, teamName}) => ({
      labels: [name, teamName],
      keys: [id],
    }));
    return {headings: [words.agent, words.team], rows, tallyOf};
  }
  const teams = new Map(
    agents.map(({teamId, teamName}) => [teamId, teamName ?? words.noTeam]),
  );
  const rows = [...teams]
    .sort(([, a], [, b]) => a.localeCompare(b))
    .map(([teamId, name]) => ({
      labels: [name],
      keys: agents.filter(agent => agent.teamId === teamId).map(({id}) => id),
    }));
  return {headings: [words.team], rows, tallyOf};
}

function headingOf(
  {words, institution, templates}: ExportContext,
  definition: MetricDefinition,
) {
  const units: Partial<Record<Unit, string>> = {
    money: institution.currency,
    ratio: '%',
    months: words.months,
    minutes: 'min',
    km: 'km',
  };
  const stock = stockNameOf(definition);
  const name = stock ? words.metrics[stock] : definition.name;
  const unit = units[unitOf(definition, templates)];
  return unit ? `${name} (${unit})` : name;
}

function valueCell({aggregate}: MetricDefinition, tally: Tally) {
  const value = valueOf(aggregate, tally);
  return numberCell(
    value && aggregate === 'rate' ? Big(value).times(100).toFixed() : value,
  );
}

export async function metricsTable(context: ExportContext): Promise<Table> {
  const definitions = await readDefinitions(context.reader);
  const {headings, rows, tallyOf} = await breakDown(context, definitions);
  const cells = rows.map(({labels, keys}) => [
    ...labels,
    ...definitions.map(definition =>
      valueCell(definition, pool(keys.map(key => tallyOf(definition, key)))),
    ),
  ]);
  return {
    headings: [
      ...headings,
      ...definitions.map(definition => headingOf(context, definition)),
    ],
    rowCount: rows.length,
    pages: [cells],
  };
}
