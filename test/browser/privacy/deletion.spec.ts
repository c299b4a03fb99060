import {Refusal} from '@vereda/domain/wire/errors';
import {aRequest, close} from '../../security/support/requests';
import {NAME, openFromList, syncNow} from '../applications/steps';
import {openLink} from '../integrations/steps';
import {expect, test} from '../support';
import {choose, starting} from '../templates/builder';

test('an applicant asks with no signal, the administrator erases, and the agent sees it', async ({
  lender,
  openPhone,
}) => {
  await lender.connectCore();
  const application = await lender.submit(await lender.publishForm());
  const {coreRef} = await lender.untilStatus(application, 'approved');
  const agent = await openPhone(lender.agent);
  await agent.goOffline();
  await openFromList(agent);
  await agent.press(/^Request .*deletion/);
  await agent.expectAccessible();
  await agent.press('Request deletion');
  await agent.press('Send request');
  await agent.see('Saved on this phone');
  await agent.goOnline();
  await agent.see('An administrator has yet to decide.');

  const admin = await openPhone(lender.admin);
  await openLink(admin, 'Deletion requests');
  await admin.seeNo(NAME);
  await admin.press(/Through Ana Trujillo/);
  await admin.see(NAME);
  await admin.see(`In the core: ${coreRef}`);
  await admin.expectAccessible();
  await admin.press('Erase data');
  await admin.press('Erase for good');
  await admin.see('The data has been erased');
  await admin.seeNo(NAME);

  await syncNow(agent);
  await agent.see('The data has been erased');
  await agent.press('Back');
  await agent.seeNo(NAME);
});

test('a colleague reads why their request was rejected, a reason first typed with no signal', async ({
  lender,
  openPhone,
}) => {
  const reason = 'Hand over your visits first.';
  const agent = await openPhone(lender.agent);
  await agent.openTab('Settings');
  await agent.press('Request data deletion');
  await agent.press('Ask to delete my data');
  await agent.press('Send request');
  await agent.see('An administrator has yet to decide.');

  const admin = await openPhone(lender.admin);
  await openLink(admin, 'Deletion requests');
  await admin.press(starting('Ana Trujillo'));
  await admin.press('Reject');
  await admin.press('Reject request');
  await admin.see('Say why the data must be kept.');
  await admin.goOffline();
  await admin.fill('Reason', reason);
  await admin.press('Reject request');
  await admin.see('This needs a connection.');
  await admin.goOnline();
  await admin.press('Reject request');
  await admin.see('Rejected on');

  await syncNow(agent);
  await agent.see(reason);

  const {entities} = lender.server.services;
  entities.deletionRequest = {
    ...entities.deletionRequest,
    upsert: async (_tx, _viewer, [{id}]) =>
      new Map([[id, new Refusal('forbidden')]]),
  };
  await agent.press('Ask to delete my data');
  await agent.press('Send request');
  await agent.see('Your role or team does not allow this.');
  await agent.seeNo('Saved on this phone');
});

test('the administrator finds someone by ID number, and the audit log tells of it', async ({
  lender,
  openPhone,
}) => {
  await lender.submit(await lender.publishForm(), {status: 'draft'});
  const [{idNumber}] = await lender.agent.download('applicant');
  const admin = await openPhone(lender.admin);
  await openLink(admin, 'Deletion requests');
  await admin.press('New request');
  await admin.fill('ID number', idNumber.slice(1));
  await admin.press('Search');
  await admin.see('The server holds nobody with this number.');
  await admin.fill('ID number', ` ${idNumber} `);
  await admin.press('Search');
  await admin.press('Open a request');
  await admin.press('Erase data');
  await admin.press('Erase for good');
  await admin.see('The data has been erased');
  expect(await lender.agent.download('applicant')).toEqual([]);

  await admin.reload();
  await openLink(admin, 'Audit log');
  await admin.see('Applicant erased');
  await admin.expectAccessible();
  await admin.press('Data access');
  await admin.seeNo('Applicant erased');
  await expect(admin.text('Applicant looked up')).toHaveCount(3);
  await admin.press('Filter');
  await choose(admin, 'Person', 'Ana Trujillo');
  await admin.press('Apply');
  await admin.see('No such events');
});

test('the last administrator is told why they cannot be erased', async ({
  lender: {admin, addUser},
  openPhone,
}) => {
  const other = await addUser('admin', {language: 'es'});
  await close(
    admin,
    await admin.save('deletionRequest', aRequest(admin, 'user', other)),
  );
  await admin.save('deletionRequest', aRequest(admin, 'user', admin));
  const phone = await openPhone(admin);
  await openLink(phone, 'Deletion requests');
  await phone.see('Erased user');
  await phone.press(starting(admin.name));
  await phone.press('Erase data');
  await phone.press('Erase for good');
  await phone.see('The last administrator cannot be removed.');
});
