import {Webhook} from 'standardwebhooks';
import {startWebhookReceiver} from '../../../dev/standIns/webhookReceiver';
import {addWebhook, cancelVisit} from '../../server/integrations/support';
import {expect, test} from '../support';
import {openLink} from './steps';

let receiver;
test.beforeEach(async ({lender}) => {
  receiver = await startWebhookReceiver(lender.certificate);
});
test.afterEach(() => receiver.close());

test('an administrator adds a webhook, and its test verifies with the secret on the screen', async ({
  lender,
  openPhone,
}) => {
  const phone = await openLink(await openPhone(lender.admin), 'Webhooks');
  await phone.press('Add webhook');
  await phone.fill('Address', 'http://hooks.example');
  await phone.press('Save');
  await phone.see('Enter a name.');
  await phone.see('It must use https');

  await phone.fill('Name', 'Call centre');
  await phone.fill('Address', 'misspelt.example');
  await phone.press('Save');
  await phone.see('The server cannot find this address');
  await phone.expectAccessible();

  await phone.fill('Address', ` ${receiver.url.replace('https://', '')} `);
  await phone.goOffline();
  await phone.press('Save');
  await phone.see('This needs a connection');
  await phone.goOnline();
  await phone.press('Save');
  const secret = await phone.text(/^whsec_/).innerText();
  await phone.press('Done');
  await phone.seeNo(secret);

  await phone.press(/Call centre/);
  await phone.press('Send a test');
  await phone.see(/^Delivered$/);
  await phone.expectAccessible();
  const [{body, headers}] = receiver.calls;
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({
    type: 'webhook.test',
  });
});

test('the log says why an event did not arrive, and sends it again', async ({
  lender,
  openPhone,
}) => {
  receiver.answerWith(503);
  const webhook = await addWebhook(lender, {url: receiver.url});
  const visit = await cancelVisit(lender);
  const phone = await openLink(await openPhone(lender.admin), 'Webhooks');
  await webhook.until(({attempts}) => attempts === 2);

  await phone.press(/Warehouse.*1 not delivered/);
  await phone.press(/Visit · Cancelled.*Error 503/);
  await phone.see(visit.id);
  await phone.see('Next try');
  receiver.answerWith(200);
  await phone.press('Send again');
  await phone.see(/^Delivered$/);
  await phone.press('Not delivered');
  await phone.see('Nothing has failed');
});

test('a webhook can be renamed, paused, given a new secret and deleted', async ({
  lender,
  openPhone,
}) => {
  const {secret} = await addWebhook(lender, {url: receiver.url});
  const phone = await openLink(await openPhone(lender.admin), 'Webhooks');
  async function choose(option) {
    await phone.press('Webhook options');
    await phone.press(option);
  }
  await phone.press(/Warehouse/);
  await choose('Edit');
  await phone.fill('Name', 'Data lake');
  await phone.press('Save');
  await phone.see('Data lake');

  await choose('Pause');
  await phone.see('Paused');
  await cancelVisit(lender);
  await phone.see('Waiting');
  await phone.press('Resume');
  await phone.see(/^Delivered$/);

  await choose('Replace signing secret');
  await phone.press('Replace');
  expect(await phone.text(/^whsec_/).innerText()).not.toBe(secret);
  await phone.press('Done');

  await choose('Delete webhook');
  await phone.press('Delete');
  await phone.see('No webhooks yet');
});
