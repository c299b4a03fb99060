import {randomUUID} from 'node:crypto';
import {awaitsDecision} from '@vereda/domain/applications/status';
import {loadApplications} from '@vereda/server/applications/read';
import {eventually} from '../../support/eventually';
import {
  AMOUNT_FIELD,
  aJpeg,
  anApplicant,
  anApplication,
  attach,
} from '../../support/records';

export const FIELDS_WITH_PHOTOS = [
  AMOUNT_FIELD,
  {key: 'front', label: 'ID, front', type: 'photo'},
  {key: 'back', label: 'ID, back', type: 'photo'},
];

/** What an agent does with applications that have two photos, and what the server holds. */
export function fieldWork(lender, template, agent = lender.agent) {
  const stored = async ({id}) =>
    (await loadApplications(lender.server.services, [id]))[0];

  async function sendFor(applicant, changes = {}) {
    const application = anApplication(agent, applicant, template, changes);
    const files = ['front', 'back'].map(key => {
      const file = aJpeg();
      return [attach(application, key, file), file];
    });
    await agent.save('application', application);
    for (const [attachment, file] of files) {
      await agent.upload(attachment, file);
    }
    return application;
  }

  return {
    stored,
    sendFor,
    submit: async details =>
      sendFor(await agent.save('applicant', anApplicant(agent, details))),
    copy: ({id, applicantId}) =>
      sendFor({id: applicantId}, {id: randomUUID(), replaces: id}),
    retry: failed =>
      agent.send('application', [
        {...failed, status: 'queued', attempt: failed.attempt + 1},
      ]),
    moveProduct: async ({id}) =>
      lender.admin.save('product', {
        ...(await lender.admin.find('product', template.productId)),
        connectionId: id,
        coreProductCode: '1',
      }),
    settled: application =>
      eventually(async () => {
        const now = await stored(application);
        return !awaitsDecision(now.status) && now;
      }),
  };
}

export async function sweepAfter(lender, ms) {
  lender.controls.clockOffsetMs += ms;
  await lender.runJob('sweepCoreCases');
}
