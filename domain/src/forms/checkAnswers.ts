import {
  MAX_PHOTOS,
  type Answers,
  type Attachment,
} from '../records/application';
import {checkField, type FieldProblem} from './checkField';
import {compileForm} from './compile';
import {
  entryOf,
  isAttachment,
  type FormContext,
  type FormLayout,
} from './fields';
import {resolveForm} from './resolve';
import {readText} from './typing';

interface AnswerProblem extends FieldProblem {
  key: string;
}

type Attached = Pick<Attachment, 'id' | 'kind'>;

interface Filled<File> {
  answers: Answers;
  attachments: File[];
}

function checkAsSpelled<File extends Attached>(
  template: FormLayout,
  filled: Filled<File>,
  context: FormContext,
) {
  const {values, hidden} = resolveForm(template, filled.answers, context);
  const answers: Answers = {};
  const attachments: File[] = [];
  const problems: AnswerProblem[] = [];
  let photos = 0;

  for (const compiled of compileForm(template).fields) {
    const {key, type} = compiled.field;
    if (hidden.has(key)) {
      continue;
    }
    const answer = values.get(key);
    if (answer) {
      answers[key] = answer;
    }
    const problem = checkField(compiled, answer, context);
    if (problem) {
      problems.push({key, ...problem});
    } else if (answer && isAttachment(type)) {
      const file = filled.attachments.find(({id}) => id === answer);
      if (file?.kind !== type || attachments.includes(file)) {
        problems.push({key, code: 'attachment_missing'});
        continue;
      }
      attachments.push(file);
      if (type === 'photo' && ++photos > MAX_PHOTOS) {
        problems.push({key, code: 'too_many_photos', limit: MAX_PHOTOS});
      }
    }
  }
  return {answers, attachments, problems};
}

/**
 * What may be submitted, and what is wrong with it. Hidden, blank and unknown
 * answers are dropped with their attachments, formulas are worked afresh, and a
 * phone or ID number takes the spelling that its pattern asks for.
 */
export function checkAnswers<File extends Attached>(
  template: FormLayout,
  filled: Filled<File>,
  context: FormContext,
): Filled<File> & {problems: AnswerProblem[]} {
  const checked = checkAsSpelled(template, filled, context);
  const respelled = checked.problems.flatMap(({key}) => {
    const field = compileForm(template).byKey.get(key)?.field;
    const answer = entryOf(checked.answers, key);
    return typeof answer === 'string' &&
      (field?.type === 'phone' || field?.type === 'idNumber')
      ? [[key, readText(field, answer)]]
      : [];
  });
  if (respelled.length === 0) {
    return checked;
  }
  const answers = {...filled.answers, ...Object.fromEntries(respelled)};
  return checkAsSpelled(template, {...filled, answers}, context);
}
