import type {Insertable} from 'kysely';
import {checkAnswers} from '@vereda/domain/forms/checkAnswers';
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
import type {Tables} from '../platform/database/connect';
import {sealedForm} from './tables';

interface Circumstances {
  agentId: string;
  key: Buffer;
  template: FormTemplate;
  institution: Institution;
  now: string;
}

export interface Captured {
  row: Insertable<Tables['applications']>;
  attachments: Attachment[];
}

/** Checks what an agent sent against its own template version, and seals it as a row. */
export function capture(
  sent: Application,
  circumstances: Circumstances,
): Captured | Refusal {
  const {agentId, key, template, institution, now} = circumstances;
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
  const row = {
    id,
    applicantId: sent.applicantId,
    productId: template.productId,
    templateId: template.id,
    templateVersion: template.version,
    agentId,
    attempt: sent.attempt,
    replaces: sent.replaces ?? null,
    createdAt,
    syncedAt: now,
  };

  if (sent.status === 'draft') {
    const {answers, typed, step, attachments} = sent;
    return {
      attachments,
      row: {
        ...row,
        status: 'draft',
        timeline: JSON.stringify([{step: 'draft', at: createdAt}]),
        sealedForm: sealedForm.seal(key, id, {answers, typed, step}),
        updatedAt,
        edit: sent.edit,
      },
    };
  }

  const {answers, attachments, problems} = checkAnswers(template, sent, {
    today: dayOf(submittedAt, institution.timeZone),
    currencyDecimals: institution.currencyDecimals,
  });
  if (problems.length > 0) {
    return new Refusal(
      'invalid_answers',
      problems.map(problem => `${problem.key}: ${problem.code}`).join('; '),
    );
  }
  const timeline: TimelineEntry[] = [
    {step: 'draft', at: createdAt},
    {step: 'queued', at: submittedAt},
    {step: 'submitted', at: now},
  ];
  const {submitLat, submitLng} = sent;
  return {
    attachments,
    row: {
      ...row,
      ...figuresOf(template, answers),
      status: 'submitted',
      timeline: JSON.stringify(timeline),
      sealedForm: sealedForm.seal(key, id, {answers, submitLat, submitLng}),
      submittedAt,
      updatedAt: now,
    },
  };
}
