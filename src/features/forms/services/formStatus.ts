import {checkAnswers} from '@vereda/domain/forms/checkAnswers';
import type {FieldProblem} from '@vereda/domain/forms/checkField';
import {
  entryOf,
  fieldsOf,
  isAttachment,
  type FormContent,
} from '@vereda/domain/forms/fields';
import {resolveForm} from '@vereda/domain/forms/resolve';
import {readTyped} from '@vereda/domain/forms/typing';
import type {MoneyFormat} from '@vereda/domain/numbers/format';
import type {Answers} from '@vereda/domain/records/application';

export interface FormSetup {
  template: FormContent;
  institution: MoneyFormat;
  /** The calendar day in the institution's zone. */
  today: string;
}

export interface FormEntries {
  /** Hidden answers stay here, so that a slip of the thumb can be undone. */
  entered: Answers;
  /** The text of the field in hand, and of those that read as no answer. */
  typed: Record<string, string>;
  /** Attachments whose files are gone. */
  lost: string[];
}

export interface FormStatus {
  /** What would be submitted now. */
  answers: Answers;
  attachmentIds: string[];
  unread: Record<string, string>;
  hidden: Set<string>;
  problems: Map<string, FieldProblem>;
}

export function statusOf({
  template,
  institution,
  today,
  entered,
  typed,
  lost,
}: FormSetup & FormEntries): FormStatus {
  const context = {today, currencyDecimals: institution.currencyDecimals};
  const {hidden} = resolveForm(template, entered, context);
  const shown = fieldsOf(template).filter(({key}) => !hidden.has(key));

  const files = shown.flatMap(({key, type}) => {
    const id = entryOf(entered, key);
    return isAttachment(type) && typeof id === 'string' && !lost.includes(id)
      ? [{id, kind: type}]
      : [];
  });
  const {answers, problems: found} = checkAnswers(
    template,
    {answers: entered, attachments: files},
    context,
  );

  const problems = new Map(found.map(({key, ...problem}) => [key, problem]));
  const unread = new Map<string, string>();
  for (const field of shown) {
    const text = entryOf(typed, field.key) ?? '';
    const {problem} = readTyped(field, text, institution);
    if (problem) {
      problems.set(field.key, problem);
      unread.set(field.key, text);
    }
  }
  return {
    answers,
    attachmentIds: files.map(({id}) => id),
    unread: Object.fromEntries(unread),
    hidden,
    problems,
  };
}
