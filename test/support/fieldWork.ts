import {anApplicant, anApplication} from './records';
import type {TestPhone} from './TestPhone';

/** Saves a new applicant and their application on a phone, with a photo for each file given. */
export async function capture(
  phone: TestPhone,
  template,
  changes = {},
  photos = {},
) {
  const {records, attachments, user} = phone.workspace;
  const applicant = records.save(
    'applicant',
    anApplicant(user(), {consentAt: phone.workspace.clock.stamp()}),
  );
  const application = anApplication(user(), applicant, template, changes);
  for (const [key, file] of Object.entries(photos)) {
    const attachment = await attachments.add(application.id, 'photo', file);
    application.attachments.push(attachment);
    application.answers[key] = attachment.id;
  }
  return records.save('application', application);
}
