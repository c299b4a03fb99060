import {entryOf} from '@vereda/domain/forms/fields';
import type {
  ApplicationFacts,
  VisitFacts,
} from '@vereda/domain/integrations/readApi';
import {figureFields, parseAnswerKey} from '@vereda/domain/metrics/columns';
import type {ExportContext} from './context';
import {idCell, numberCell, timeCell, type Cell} from './table';

export type Column<Row> = [heading: string, cellOf: (row: Row) => Cell];

const commonColumns = ({
  words,
  staff,
  products,
}: ExportContext): Column<ApplicationFacts | VisitFacts>[] => [
  [words.agent, ({agentId}) => staff.get(agentId)?.name],
  [words.team, ({agentId}) => staff.get(agentId)?.teamName],
  [words.product, ({productId}) => productId && products.get(productId)?.name],
  [words.status, ({status}) => words.statuses[status]],
];

function figureCell({numbers, choices}: ApplicationFacts, key: string) {
  const {kind, fieldKey = ''} = parseAnswerKey('applications', key) ?? {};
  return kind === 'number'
    ? numberCell(entryOf(numbers, fieldKey))
    : entryOf(choices, fieldKey);
}

/** An answer stands under the question as it was asked. Forms that ask alike share a column. */
function figureColumns({templates}: ExportContext) {
  const questions = new Map<
    string,
    {key: string; label: string; askedIn: Set<string>}
  >();
  for (const template of templates) {
    for (const {key, label} of figureFields([template])) {
      const name = JSON.stringify([key, label]);
      const question = questions.get(name) ?? {key, label, askedIn: new Set()};
      question.askedIn.add(template.productId + template.version);
      questions.set(name, question);
    }
  }
  return [...questions.values()].map(
    ({key, label, askedIn}): Column<ApplicationFacts> => [
      label,
      row =>
        askedIn.has(row.productId + row.templateVersion)
          ? figureCell(row, key)
          : null,
    ],
  );
}

export function applicationColumns(
  context: ExportContext,
): Column<ApplicationFacts>[] {
  const {words} = context;
  const {timeZone, currency} = context.institution;
  return [
    [words.submitted, row => timeCell(row.submittedAt, timeZone)],
    ...commonColumns(context),
    [words.statusChanged, row => timeCell(row.statusChangedAt, timeZone)],
    [words.coreRef, row => row.coreRef],
    [`${words.amount} (${currency})`, row => numberCell(row.amount)],
    [words.term, row => numberCell(row.term)],
    [words.formVersion, row => numberCell(row.templateVersion)],
    [words.applicationId, row => idCell(row.id)],
    [words.replaces, row => idCell(row.replaces)],
    ...figureColumns(context),
  ];
}

export function visitColumns(context: ExportContext): Column<VisitFacts>[] {
  const {words} = context;
  const {timeZone} = context.institution;
  return [
    [words.start, row => timeCell(row.start, timeZone)],
    ...commonColumns(context),
    [words.duration, row => numberCell(row.durationMin)],
    [words.checkedIn, row => timeCell(row.checkedInAt, timeZone)],
    [words.distance, row => numberCell(row.checkInDistanceM)],
    [
      words.flags,
      row => row.checkInFlags.map(flag => words.checkInFlags[flag]).join(' / '),
    ],
    [words.visitId, row => idCell(row.id)],
  ];
}
