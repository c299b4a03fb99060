import {sql, type RawBuilder} from 'kysely';
import {
  NO_TALLY,
  type Formula,
  type Tally,
} from '@vereda/domain/metrics/formula';
import type {Days} from '@vereda/domain/metrics/periods';
import {spanOf} from '@vereda/domain/time/calendar';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';
import {tallySql} from './compile';
import {SOURCES, type Source} from './sources';

export interface Question {
  formulas: Formula[];
  timeZone: string;
  /** Absent for everyone, former agents included. */
  agentIds?: string[];
}

interface Row {
  key: string;
  totals: string[];
  counts: number[];
}

const aggregatesSql = (formulas: Formula[]) => {
  const tallies = formulas.map(tallySql);
  return sql`
    array[${sql.join(tallies.map(({total}) => sql`coalesce(${total}, 0)::text`))}] as totals,
    array[${sql.join(tallies.map(({count}) => count))}]::int[] as counts
  `;
};

/** Asks each source once for all of its formulas, and gives a way to look a tally up. */
async function tally(
  {db}: Reader,
  formulas: Formula[],
  query: (source: Source, aggregates: RawBuilder<unknown>) => RawBuilder<Row>,
) {
  const found = new Map<Formula, Map<string, Tally>>();
  const ask = async (name: Formula['source']) => {
    const asked = formulas.filter(({source}) => source === name);
    const {rows} = await query(SOURCES[name], aggregatesSql(asked)).execute(db);
    asked.forEach((formula, place) => {
      const entries = rows.map(({key, totals, counts}): [string, Tally] => [
        key,
        {total: totals[place] ?? '0', count: counts[place] ?? 0},
      ]);
      found.set(formula, new Map(entries));
    });
  };
  await Promise.all([...new Set(formulas.map(({source}) => source))].map(ask));
  return (formula: Formula, key: string) =>
    found.get(formula)?.get(key) ?? NO_TALLY;
}

const ofAgents = ({agentIds}: Question) =>
  agentIds ? sql`agent_id = ${anyOf(agentIds)}` : sql`true`;

/** Days are cut with the app's own zone rules. A date column reads only the date of an instant. */
const daySpan = ({timeType}: Source, day: string, timeZone: string) =>
  spanOf(day, 'day', timeType === 'date' ? 'UTC' : timeZone);

export const tallyByDay = (
  reader: Reader,
  question: Question,
  days: string[],
) =>
  tally(reader, question.formulas, (source, aggregates) => {
    const spans = days.map(day => daySpan(source, day, question.timeZone));
    const times = sql.raw(`${source.timeType}[]`);
    return sql`
      select span.key, totals, counts
      from unnest(
        ${days}::text[],
        ${spans.map(({from}) => from)}::${times},
        ${spans.map(({to}) => to)}::${times}
      ) span (key, starts, ends), lateral (
        select ${aggregates} from ${sql.table(source.table)}
        where ${source.time} >= span.starts and ${source.time} < span.ends
          and ${ofAgents(question)}
      ) tallies
    `;
  });

export const tallyByAgent = (reader: Reader, question: Question, days: Days) =>
  tally(
    reader,
    question.formulas,
    (source, aggregates) => sql`
      select agent_id as key, ${aggregates} from ${sql.table(source.table)}
      where ${source.time} >= ${daySpan(source, days.from, question.timeZone).from}
        and ${source.time} < ${daySpan(source, days.to, question.timeZone).to}
        and ${ofAgents(question)}
      group by agent_id
    `,
  );
