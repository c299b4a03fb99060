import {checkAnswers} from '@vereda/domain/forms/checkAnswers';
import {compileForm} from '@vereda/domain/forms/compile';
import {figuresOf} from '@vereda/domain/forms/figures';
import type {
  Application,
  Attachment,
  TimelineEntry,
} from '@vereda/domain/records/application';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import type {Institution} from '@vereda/domain/records/institution';
import {dayOf} from '@vereda/domain/time/calendar';
import {Refusal} from '@vereda/domain/wire/errors';
import type {NewRow} from '../platform/database/saveRows';
import {sealedForm} from './tables';

const MAX_FORM_BYTES = 256 * 1024;

interface Circumstances {
  agentId: string;
  key: Buffer;
  template: FormTemplate;
  institution: Institution;
  now: string;
}

export interface Captured {
  row: NewRow<'applications'>;
  attachments: Attachment[];
  /** Of answers that were dropped because no field asks for them. */
  unknownKeys: string[];
}

/** What goes into a row that depends on whether it is a draft. */
interface Contents {
  form: Parameters<typeof sealedForm.seal>[2];
  attachments: Attachment[];
  figures?: ReturnType<typeof figuresOf>;
}

const draftContents = ({
  answers,
  typed,
  step,
  attachments,
}: Application): Contents => ({
  form: {answers, typed, step},
  attachments,
});

function checkedContents(
  sent: Application,
  submittedAt: string,
  {template, institution}: Circumstances,
): Contents | Refusal {
  const {answers, attachments, problems} = checkAnswers(template, sent, {
    today: dayOf(submittedAt, institution.timeZone),
    currencyDecimals: institution.currencyDecimals,
  });
  if (problems.length > 0) {
    return new Refusal(
      'invalid_answers',
      problems
        .map(({key, code, limit}) =>
          limit === undefined
            ? `${key}: ${code}`
            : `${key}: ${code} (limit ${limit})`,
        )
        .join('; '),
    );
  }
  const {submitLat, submitLng} = sent;
  return {
    form: {answers, submitLat, submitLng},
    attachments,
    figures: figuresOf(template, answers),
  };
}

/** Checks what an agent sent against its own template version, and seals it as a row. */
export function capture(
  sent: Application,
  circumstances: Circumstances,
): Captured | Refusal {
  const {agentId, key, template, now} = circumstances;
  if (
    template.productId !== sent.productId ||
    template.version !== sent.templateVersion
  ) {
    return new Refusal(
      'invalid_request',
      'templateId: Belongs to another product or version',
    );
  }
  const {
    id,
    updatedAt,
    submittedAt = updatedAt,
    createdAt = submittedAt,
  } = sent;
  const isDraft = sent.status === 'draft';
  const contents = isDraft
    ? draftContents(sent)
    : checkedContents(sent, submittedAt, circumstances);
  if (contents instanceof Refusal) {
    return contents;
  }
  const {form, attachments, figures} = contents;
  const sealed = sealedForm.seal(key, id, form);
  if (sealed.length > MAX_FORM_BYTES) {
    return new Refusal('too_large', 'answers: May take 256 KB at most');
  }
  const timeline: TimelineEntry[] = [{step: 'draft', at: createdAt}];
  if (!isDraft) {
    timeline.push(
      {step: 'queued', at: submittedAt},
      {step: 'submitted', at: now},
    );
  }
  const {byKey} = compileForm(template);
  return {
    attachments,
    unknownKeys: isDraft
      ? []
      : Object.keys(sent.answers).filter(each => !byKey.has(each)),
    row: {
      id,
      applicantId: sent.applicantId,
      productId: template.productId,
      templateId: template.id,
      templateVersion: template.version,
      agentId,
      status: isDraft ? 'draft' : 'submitted',
      attempt: sent.attempt,
      replaces: sent.replaces ?? null,
      timeline,
      sealedForm: sealed,
      amount: figures?.amount ?? null,
      term: figures?.term ?? null,
      numbers: figures?.numbers ?? null,
      choices: figures?.choices ?? null,
      createdAt,
      submittedAt: isDraft ? null : submittedAt,
      syncedAt: now,
      updatedAt: isDraft ? updatedAt : now,
      edit: (isDraft && sent.edit) || null,
    },
  };
}
