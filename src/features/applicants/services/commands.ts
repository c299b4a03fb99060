import type {Applicant} from '@vereda/domain/records/applicant';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Workspace} from '@core/session/workspace';
import type {Details} from './details';
import {holderOfIdNumber} from './directory';

/** A person who has been typed in, and is stored only with the work that names them. */
export const newApplicant = (
  {newId, user}: Workspace,
  details: Details,
): Applicant => ({...details, id: newId(), createdBy: user().id});

export const isUnsaved = (applicant: Applicant) => !applicant.updatedAt;

function heldOrGone({records}: Workspace, id: string) {
  const held = records.get('applicant', id);
  if (!held || held.erased) {
    throw new Refusal(held ? 'erased' : 'not_found');
  }
  return held;
}

// A sync may have brought the same person since they were typed in.
const onRecord = (workspace: Workspace, picked: Applicant) =>
  isUnsaved(picked)
    ? holderOfIdNumber(workspace.records.all('applicant'), picked.idNumber)
    : heldOrGone(workspace, picked.id);

/** Stores a picked applicant if they are new, and gives the record for other work to name. */
export const keepApplicant = (workspace: Workspace, picked: Applicant) =>
  onRecord(workspace, picked) ?? workspace.records.save('applicant', picked);

/** One write, since the server takes an erased ID number back only with a newer consent. */
export const recordConsent = (
  workspace: Workspace,
  picked: Applicant,
  consentText: string,
) =>
  workspace.records.save('applicant', {
    ...(onRecord(workspace, picked) ?? picked),
    consentText,
    consentAt: workspace.clock.stamp(),
    consentBy: workspace.user().id,
  });

export const correctDetails = (
  workspace: Workspace,
  applicant: Applicant,
  details: Partial<Details>,
) =>
  isUnsaved(applicant)
    ? {...applicant, ...details}
    : workspace.records.save('applicant', {
        ...heldOrGone(workspace, applicant.id),
        ...details,
      });
