import {hash, randomUUID} from 'node:crypto';
import {inviteUser} from '@vereda/domain/accounts/wire';
import {pieceHeaders} from '@vereda/domain/wire/attachments';
import {
  anApplicant,
  anApplication,
  aProduct,
  aTemplate,
  attach,
} from '../../support/records';
import type {Cast} from './cast';
import {markedPhoto, MARKS} from './marks';
import {aRequest} from './requests';

export const now = () => new Date().toISOString();
export const today = () => now().slice(0, 10);

export const aColleague = () => ({
  name: 'Luz Marina',
  email: `${randomUUID()}@lender.example`,
  role: 'agent',
});

export const aMetric = () => ({
  id: randomUUID(),
  name: `Count ${randomUUID()}`,
  source: 'applications',
  aggregate: 'count',
});

export const anExport = () => ({
  kind: 'applications',
  format: 'csv',
  from: today(),
  to: today(),
});

export const aWebhook = ({receiver}: Cast) => ({
  name: 'Warehouse',
  url: receiver.url,
  topics: ['appointment.closed'],
});

/** Has the administrator create something under a new id, and gives that id. */
export async function put({admin}: Cast, path: string, body: object) {
  const id = randomUUID();
  expect((await admin.request('PUT', `${path}/${id}`, body)).status).toBe(200);
  return {id};
}

/** There can be only a few webhooks, so each new one takes the others' place. */
export async function savedWebhook(cast: Cast) {
  const listed = await cast.admin.request('GET', '/webhooks');
  for (const {id} of (await listed.json()).webhooks) {
    await cast.admin.request('DELETE', `/webhooks/${id}`);
  }
  return put(cast, '/webhooks', aWebhook(cast));
}

export const invitedUser = ({admin}: Cast) =>
  admin.call(inviteUser, {body: aColleague()});

export const aDraftForm = async ({admin}: Cast) =>
  aTemplate(await admin.save('product', aProduct()));

export const savedApplicant = ({owner}: Cast) =>
  owner.save('applicant', anApplicant(owner, {fullName: MARKS.name}));

export const openRequest = async (cast: Cast) =>
  cast.owner.save(
    'deletionRequest',
    aRequest(cast.owner, 'applicant', await savedApplicant(cast)),
  );

export async function failedApplication({lender, form}: Cast) {
  void lender.core.failAt(1, {status: 422});
  return lender.untilStatus(await lender.submit(form), 'error');
}

export async function awaitedUpload({owner, applicant, form}: Cast) {
  const body = markedPhoto();
  const draft = anApplication(owner, applicant, form, {status: 'draft'});
  const attachment = attach(draft, 'card', body);
  await owner.save('application', draft);
  const sha256 = hash('sha256', body);
  return {
    body,
    headers: pieceHeaders({
      ...attachment,
      offset: 0,
      size: body.length,
      sha256,
    }),
  };
}
