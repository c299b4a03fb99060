import {prefillAnswers} from '@vereda/domain/forms/prefill';
import type {Applicant} from '@vereda/domain/records/applicant';
import type {Application} from '@vereda/domain/records/application';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Workspace} from '@core/session/workspace';
import {standingOf} from '@features/applicants/services/standing';

export function newDraft(
  {newId, user, clock}: Workspace,
  applicant: Applicant,
  template: FormTemplate,
): Application {
  const now = clock.stamp();
  return {
    id: newId(),
    applicantId: applicant.id,
    productId: template.productId,
    templateId: template.id,
    templateVersion: template.version,
    agentId: user().id,
    answers: prefillAnswers(template, applicant),
    attachments: [],
    status: 'draft',
    attempt: 0,
    decisionReasons: [],
    timeline: [],
    createdAt: now,
    updatedAt: now,
  };
}

export const startDraft = (
  workspace: Workspace,
  applicant: Applicant,
  template: FormTemplate,
) =>
  workspace.records.save(
    'application',
    newDraft(workspace, applicant, template),
  );

/** The draft as it is now. It may have been submitted, deleted or erased since a screen read it. */
export function heldDraft({records}: Workspace, id: string) {
  const application = records.get('application', id);
  if (application?.status !== 'draft') {
    throw new Refusal(application ? 'already_submitted' : 'not_found');
  }
  return application;
}

export function deleteDraft(workspace: Workspace, id: string) {
  workspace.records.remove('application', heldDraft(workspace, id).id);
}

export function retry({records}: Workspace, id: string) {
  const application = records.get('application', id);
  if (application && standingOf(records, application).mayRetry) {
    records.save('application', {
      ...application,
      status: 'queued',
      attempt: application.attempt + 1,
      failure: undefined,
    });
  }
}
