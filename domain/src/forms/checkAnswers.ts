import {
  MAX_PHOTOS,
  type Answers,
  type Attachment,
} from '../records/application';
import {checkField, type FieldProblem} from './checkField';
import {compileForm} from './compile';
import {isAttachment, type FormContext, type FormLayout} from './fields';
import {resolveForm} from './resolve';

interface AnswerProblem extends FieldProblem {
  key: string;
}

/**
 * What may be submitted, and what is wrong with it. Hidden, blank and unknown
 * answers are dropped with their attachments, and formulas are worked afresh.
 */
export function checkAnswers<File extends Pick<Attachment, 'id' | 'kind'>>(
  template: FormLayout,
  filled: {answers: Answers; attachments: File[]},
  context: FormContext,
): {answers: Answers; attachments: File[]; problems: AnswerProblem[]} {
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
