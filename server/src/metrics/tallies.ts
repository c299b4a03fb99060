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
import {readsAnswers, tallySql} from './compile';
import {SOURCES, type Source} from './sources';

/** No index holds the answers, so a whole institution's are read on several connections. */
const ANSWER_READERS = 4;

interface Question {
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

/** Asks each source for all of its formulas at once, and gives a way to look a tally up. */
async function tally(
  {db}: Reader,
  formulas: Formula[],
  queries: (source: Source, formulas: Formula[]) => RawBuilder<Row>[],
) {
  const found = new Map<Formula, Map<string, Tally>>();
  const ask = async (name: Formula['source']) => {
    const asked = formulas.filter(({source}) => source === name);
    const results = await Promise.all(
      queries(SOURCES[name], asked).map(query => query.execute(db)),
    );
    const rows = results.flatMap(result => result.rows);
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

function byDaySql(
  {table, isInSpan}: Source,
  question: Question,
  days: string[],
) {
  // Days are cut here, not in SQL, so that they follow the same zone rules as on phones.
  const spans = days.map(day => spanOf(day, 'day', question.timeZone));
  return sql<Row>`
    select first_day as key, totals, counts
    from unnest(
      ${days}::date[],
      ${days}::date[],
      ${spans.map(({from}) => from)}::timestamptz[],
      ${spans.map(({to}) => to)}::timestamptz[]
    ) span (first_day, last_day, starts, ends), lateral (
      select ${aggregatesSql(question.formulas)} from ${sql.table(table)}
      where ${isInSpan} and ${ofAgents(question)}
    ) tallies
  `;
}

export const tallyByDay = (
  reader: Reader,
  question: Question,
  days: string[],
) =>
  tally(reader, question.formulas, (source, formulas) => {
    const isHeavy = !question.agentIds && formulas.some(readsAnswers);
    const shares = isHeavy ? ANSWER_READERS : 1;
    return Array.from({length: shares}, (_, share) =>
      byDaySql(
        source,
        {...question, formulas},
        days.filter((_day, index) => index % shares === share),
      ),
    );
  });

export const tallyByAgent = (
  reader: Reader,
  question: Question,
  {from, to}: Days,
) =>
  tally(reader, question.formulas, ({table, isInSpan}, formulas) => [
    sql`
      select agent_id as key, ${aggregatesSql(formulas)}
      from ${sql.table(table)}, (values (
        ${from}::date,
        ${to}::date,
        ${spanOf(from, 'day', question.timeZone).from}::timestamptz,
        ${spanOf(to, 'day', question.timeZone).to}::timestamptz
      )) span (first_day, last_day, starts, ends)
      where ${isInSpan} and ${ofAgents(question)}
      group by agent_id
    `,
  ]);
