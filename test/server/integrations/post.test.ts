import dns from 'node:dns';
import {createWebhookPoster} from '@vereda/server/integrations/webhooks/post';
import {createCertificate} from '../../../dev/certificate';
import {startWebhookReceiver} from '../../../dev/standIns/webhookReceiver';

let receiver, trust;
beforeEach(async () => {
  const certificate = await createCertificate();
  trust = {ca: certificate.cert};
  receiver = await startWebhookReceiver(certificate);
});
afterEach(() => receiver.close());

const post = (...options) =>
  createWebhookPoster(...options)({
    url: receiver.url,
    addresses: ['127.0.0.1'],
    headers: {},
    body: '{}',
  });

it('uses the addresses that it is given, and asks no resolver', async () => {
  const lookup = jest.spyOn(dns, 'lookup');
  expect(await post(trust)).toEqual({httpStatus: 204, failure: null});
  expect(lookup).not.toHaveBeenCalled();
  lookup.mockRestore();
});

it('follows no redirect', async () => {
  receiver.answerWith(307);
  expect(await post(trust)).toEqual({httpStatus: 307, failure: 'redirected'});
  expect(receiver.calls).toMatchObject([{path: '/vereda'}]);
});

it('sends nothing to a certificate that it does not trust', async () => {
  expect(await post()).toEqual({httpStatus: null, failure: 'tls'});
  expect(receiver.calls).toEqual([]);
});

it('gives up on a receiver that never answers', async () => {
  receiver.answerWith('hang');
  expect(await post(trust, 200)).toEqual({
    httpStatus: null,
    failure: 'timeout',
  });
});
