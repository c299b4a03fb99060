import {Webhook} from 'standardwebhooks';
import {
  changeWebhook,
  listWebhooks,
  MAX_WEBHOOKS,
  removeWebhook,
  replaceWebhookSecret,
  resendDeliveries,
  testWebhook,
} from '@vereda/domain/integrations/webhooks';
import {DAY_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {startServer} from '@vereda/server/server';
import {startWebhookReceiver} from '../../../dev/standIns/webhookReceiver';
import {eventually} from '../../support/eventually';
import {startLender} from '../../support/lender';
import {addWebhook, auditOf, cancelVisit, dumpOf, saveVisit} from './support';

let lender, receiver, webhook;
beforeAll(async () => {
  lender = await startLender();
});
afterAll(() => lender.stop());

beforeEach(async () => {
  receiver = await startWebhookReceiver(lender.certificate);
  webhook = await addWebhook(lender, {url: `${receiver.url}?token=s3cret`});
});
afterEach(async () => {
  lender.controls.clockOffsetMs = 0;
  for (const params of await listed()) {
    await lender.admin.call(removeWebhook, {params});
  }
  await receiver.close();
});

const verified = (secret = webhook.secret) =>
  receiver.calls.map(({body, headers}) =>
    new Webhook(secret).verify(body, headers),
  );
const sentIds = () => receiver.calls.map(({headers}) => headers['webhook-id']);
const untilCalls = count => eventually(() => receiver.calls.length >= count);
const isDelivered = ({status}) => status === 'delivered';
const listed = async () => (await lender.admin.call(listWebhooks, {})).webhooks;

function pass(ms) {
  lender.controls.clockOffsetMs += ms;
  return lender.runJob('sweepDeliveries');
}

it('sends a referral and then its decision, which verify with the standard’s own library', async () => {
  await lender.connectCore();
  lender.core.setMode('refer');
  const {id, productId, agentId} = await lender.submit(
    await lender.publishForm(),
  );
  await untilCalls(1);
  lender.core.decide(id, 'approve');
  await lender.runJob('qualify', {applicationId: id});
  await untilCalls(2);

  expect(verified()).toEqual(
    ['referred', 'approved'].map(status => ({
      type: 'application.decided',
      timestamp: expect.any(String),
      data: {id, status, agentId, productId},
    })),
  );
  expect(() => verified(`whsec_${'A'.repeat(44)}`)).toThrow(
    'No matching signature',
  );
});

it('sends a visit’s end once, with ids alone, to those who asked for visits', async () => {
  const decisionsOnly = await addWebhook(lender, {
    url: receiver.url,
    topics: ['application.decided'],
  });
  await saveVisit(lender.agent);
  const visit = await cancelVisit(lender);
  await lender.agent.save('appointment', visit);
  await webhook.until(isDelivered);

  expect(verified().map(({data}) => data)).toEqual([
    {
      id: visit.id,
      status: 'cancelled',
      agentId: visit.agentId,
      productId: null,
    },
  ]);
  expect(await webhook.log()).toHaveLength(1);
  expect(await decisionsOnly.log()).toEqual([]);
});

it('arrives by itself after its receiver was down and the server restarted', async () => {
  receiver.answerWith('down');
  const visit = await cancelVisit(lender);
  const {id} = await webhook.until(({failure}) => failure === 'unreachable');
  expect(await listed()).toMatchObject([
    {undelivered: 1, lastDeliveredAt: null},
  ]);

  await lender.restartServer(async () => receiver.answerWith(200));
  await webhook.until(isDelivered);
  expect(verified()).toMatchObject([{data: {id: visit.id}}]);
  expect(sentIds()).toEqual([id]);
  expect(await listed()).toMatchObject([
    {undelivered: 0, lastDeliveredAt: expect.any(String)},
  ]);
});

it('gives up after ten tries under one id, and goes again when asked', async () => {
  receiver.answerWith(500);
  await cancelVisit(lender);
  for (let tries = 1; tries < 10; tries++) {
    await webhook.until(({attempts}) => attempts >= tries);
    await pass(DAY_MS);
  }
  const failed = await webhook.until(({status}) => status === 'failed');
  expect(failed).toMatchObject({attempts: 10, httpStatus: 500, dueAt: null});
  expect(await webhook.log('undelivered')).toEqual([failed]);

  receiver.answerWith(200);
  expect(await webhook.call(resendDeliveries, {})).toEqual({resent: 1});
  await webhook.until(isDelivered);
  expect(sentIds()).toEqual(Array(11).fill(failed.id));
  expect(await webhook.call(resendDeliveries, {})).toEqual({resent: 0});
});

it('tries a test once, and does not count it as undelivered', async () => {
  receiver.answerWith(404);
  await webhook.call(testWebhook);
  expect(await webhook.until(({attempts}) => attempts)).toMatchObject({
    status: 'failed',
  });
  expect(await listed()).toMatchObject([{undelivered: 0}]);
});

it('holds events while paused, then two servers send each of them once', async () => {
  const second = await startServer({...lender.settings, port: 0}, lender.ports);
  await webhook.call(changeWebhook, {paused: true});
  await Promise.all(Array.from({length: 15}, () => cancelVisit(lender)));
  await lender.runJob('sendDeliveries', {webhookId: webhook.id});
  expect(receiver.calls).toEqual([]);

  await webhook.call(changeWebhook, {paused: false});
  await Promise.all(Array.from({length: 10}, () => cancelVisit(lender)));
  await eventually(async () => (await webhook.log()).every(isDelivered));
  await second.stop();
  expect(sentIds()).toHaveLength(25);
  expect(new Set(sentIds()).size).toBe(25);
});

it('takes over from a worker that never finishes its try', async () => {
  let release;
  jest
    .spyOn(lender.server.services, 'postWebhook')
    .mockImplementationOnce(() => new Promise(resolve => (release = resolve)));
  await cancelVisit(lender);
  await eventually(() => release);
  await lender.runJob('sendDeliveries', {webhookId: webhook.id});
  expect(receiver.calls).toEqual([]);

  await pass(3 * MINUTE_MS);
  expect(await webhook.until(isDelivered)).toMatchObject({attempts: 1});
  release({httpStatus: 204, failure: null});
});

it('signs with both secrets for a day after one is replaced', async () => {
  const {secret} = await webhook.call(replaceWebhookSecret);
  await webhook.call(testWebhook);
  await webhook.until(isDelivered);
  expect(verified(secret)).toEqual(verified(webhook.secret));

  await pass(DAY_MS + MINUTE_MS);
  await webhook.call(testWebhook);
  await untilCalls(2);
  const {headers, body} = receiver.calls[1];
  const sentAt = new Date(headers['webhook-timestamp'] * 1000);
  expect(headers['webhook-signature']).toBe(
    new Webhook(secret).sign(headers['webhook-id'], sentAt, body),
  );
});

it('keeps the secret and the address out of the database, and the secret out of the list', async () => {
  expect(await dumpOf(lender, 'webhooks')).not.toMatch(/whsec_|s3cret/);
  expect(JSON.stringify(await listed())).not.toContain('whsec_');
});

it('makes one webhook of a repeated request, and no more than the limit', async () => {
  await addWebhook(lender, {url: receiver.url}, webhook.id);
  expect(await listed()).toHaveLength(1);
  await Promise.allSettled(
    Array.from({length: 7}, () => addWebhook(lender, {url: receiver.url})),
  );
  expect(await listed()).toHaveLength(MAX_WEBHOOKS);
  await expect(addWebhook(lender, {url: receiver.url})).rejects.toMatchObject({
    code: 'too_many_webhooks',
  });
});

it('takes the agents’ work while a webhook is being removed, and audits both changes', async () => {
  const visits = Array.from({length: 8}, () => cancelVisit(lender));
  await Promise.all([...visits, webhook.call(removeWebhook)]);
  expect(await webhook.log()).toEqual([]);
  expect((await auditOf(lender, lender.admin.id)).slice(-2)).toEqual([
    {action: 'webhookChanged', subjectId: webhook.id},
    {action: 'webhookRemoved', subjectId: webhook.id},
  ]);
});

it('forgets a delivery after 30 days, unless it is still to be sent', async () => {
  await cancelVisit(lender);
  await webhook.until(isDelivered);
  await webhook.call(changeWebhook, {paused: true});
  await cancelVisit(lender);
  lender.controls.clockOffsetMs = 31 * DAY_MS;
  await lender.runJob('pruneDeliveries');
  lender.controls.clockOffsetMs = 0;
  expect(await webhook.log()).toMatchObject([{status: 'pending'}]);
});
