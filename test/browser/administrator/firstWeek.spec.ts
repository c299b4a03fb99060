import {hashPassword} from '@vereda/server/accounts/passwords';
import {createUser} from '@vereda/server/accounts/users';
import {startWebhookReceiver} from '../../../dev/standIns/webhookReceiver';
import {withBackend} from '../../../dev/withBackend';
import {codeMailedTo} from '../../support/mailedCodes';
import {choosePassword, NEW_PASSWORD, seeTab} from '../accounts/steps';
import {
  apply,
  ID_NUMBER,
  NAME,
  seeOutcome,
  syncNow,
} from '../applications/steps';
import {openLink} from '../integrations/steps';
import {cardOf} from '../metrics/steps';
import {expect, test as base, type Phone} from '../support';
import {
  addField,
  choose,
  publish,
  saveSheet,
  starting,
} from '../templates/builder';

const FOUNDER = {email: 'marta@lender.example', password: NEW_PASSWORD};

const test = base.extend<{receiver}>({
  /** Nothing but the first administrator. */
  lender: ({}, provide) =>
    withBackend(async backend => {
      const passwordHash = await hashPassword(FOUNDER.password);
      await backend.server.services.write(tx =>
        createUser(tx, {
          role: 'admin',
          name: 'Marta Ibarra',
          email: FOUNDER.email,
          passwordHash,
        }),
      );
      await provide(backend);
    }),

  async receiver({lender}, provide) {
    const receiver = await startWebhookReceiver(lender.certificate);
    await provide(receiver);
    await receiver.close();
  },
});

const follow = (office: Phone, step: string, doIt: () => Promise<unknown>) =>
  test.step(step, async () => {
    await office.see(step);
    await office.press('Start');
    await doIt();
  });

async function invite(office: Phone, name: string, email: string) {
  await office.fill('Full name', name);
  await office.fill('Email', email);
  await office.press('Send invitation');
  await office.seeNo('Language of the invitation');
}

async function backToTabs(office: Phone, pages: number) {
  for (let page = 0; page < pages; page++) {
    await office.press('Back');
  }
  await seeTab(office, 'Templates');
}

test('a first administrator is led from an empty database through a first week', async ({
  lender,
  receiver,
  openPhone,
}) => {
  test.slow();
  const office = await openPhone(FOUNDER);

  await follow(office, 'Set your time zone and currency', async () => {
    await office.press('Save');
    await office.see('Correct the 5 marked fields.');
    await office.fill('Institution name', 'Crédito Guayacán');
    await office.press(starting('Time zone'));
    await office.fill('Search', 'bogotá');
    await saveSheet(office, starting('Bogotá'));
    await office.fill('Currency code', 'cop');
    await choose(office, 'Decimal places', '0');
    await choose(office, 'Number format', '1.234,56');
    await office.press('Save');
  });

  await follow(office, 'Word the consent', () => office.press('Save'));

  await follow(office, 'Connect your core', async () => {
    await office.press('Other core');
    await office.fill('Name', 'Head office');
    await office.fill('Address', lender.core.connection.baseUrl);
    await office.fill('Access token', lender.core.connection.secret);
    await office.press('Test connection');
    await office.see('The core answered');
    await saveSheet(office, 'Done');
    await office.press('Save');
  });

  await follow(office, 'Publish a product’s form', async () => {
    await office.fill('Name', 'Harvest loan');
    await saveSheet(office, 'Save product');
    await office.press(starting('Blank form'));
    await addField(office, 'Currency', 'Amount', () =>
      office.press('Required'),
    );
    await publish(office, 1);
    await office.see('Form versions');
    await backToTabs(office, 1);
  });

  await follow(office, 'Link the product to the core', async () => {
    await office.see('Type the code instead');
    await office.seeNo('Asking the core');
    await office.press(starting('Core product'));
    await saveSheet(office, /Code AGRO/);
    await office.press('Save');
  });

  await follow(office, 'Create a team', async () => {
    await office.fill('Team name', 'Hills');
    await office.press('Save');
  });

  await follow(office, 'Invite a supervisor', () =>
    invite(office, 'Sergio Polanía', 'sergio@lender.example'),
  );
  await follow(office, 'Invite an agent', () =>
    invite(office, 'Ana Trujillo', 'ana@lender.example'),
  );
  await office.seeNo('Setting up');

  const agent = await openPhone();
  await test.step('The agent accepts, and the first application fails', async () => {
    await agent.press('I have an invitation code');
    await agent.fill('Email', 'ana@lender.example');
    await agent.fill(
      'Code',
      await codeMailedTo(lender.mail, 'ana@lender.example'),
    );
    await choosePassword(agent);
    await agent.press('Save and sign in');
    lender.core.setMode('500');
    await apply(agent, '2.500.000');
    await expect(agent.page.getByRole('button', {name: 'Retry'})).toBeVisible();
  });

  await test.step('A webhook hears of the decision that a retry brings', async () => {
    await openLink(office, 'Webhooks');
    await office.press('Add webhook');
    await office.fill('Name', 'Call centre');
    await office.fill('Address', receiver.url);
    await office.press('Save');
    await office.press('Done');
    await office.see('Nothing delivered yet');
    await backToTabs(office, 1);

    lender.core.setMode('approve');
    await office.openTab('Templates');
    await office.press('1 application failed');
    await office.see('The core is not available');
    await office.press('Retry all failed');
    await expect.poll(() => receiver.calls.length).toBe(1);
    expect(lender.core.accounts).toHaveLength(1);
    await syncNow(agent);
    await seeOutcome(agent, 'Approved');
    await backToTabs(office, 1);
  });

  await test.step('A metric counts it in the institution’s money', async () => {
    await office.openTab('Metrics');
    await office.press('New metric');
    await office.fill('Name', 'Usual loan');
    await choose(office, 'Calculation', 'Average');
    await choose(office, 'Average of', 'Amount');
    await expect(cardOf(office, 'Usual loan')).toContainText('COP 2.500.000');
    await office.press('Save metric');
    await office.see('Metric saved');
  });

  await test.step('A key and an export', async () => {
    await openLink(office, 'API keys');
    await office.press('New API key');
    await office.fill('Name', 'Board dashboard');
    await office.press('Create key');
    await office.press('Done');
    await office.see('Never used');
    await backToTabs(office, 1);

    await openLink(office, 'Exports');
    await Promise.all([
      office.page.waitForEvent('download'),
      office.press('Download'),
    ]);
    await backToTabs(office, 1);
  });

  await test.step('The applicant asks to be erased', async () => {
    await agent.press(/^Request .*deletion/);
    await agent.press('Request deletion');
    await agent.press('Send request');
    await agent.see('An administrator has yet to decide.');

    await office.openTab('Templates');
    await syncNow(office);
    await office.press('1 deletion request to decide');
    await office.press(/Through Ana Trujillo/);
    await office.see(NAME);
    await office.see(ID_NUMBER);
    await office.press('Erase data');
    await office.press('Erase for good');
    await office.see('The data has been erased');
    await backToTabs(office, 2);
  });

  await test.step('The agent leaves', async () => {
    await office.openTab('People');
    await office.press(/Ana Trujillo/);
    await office.press('Deactivate');
    await office.press('I understand what this does');
    await saveSheet(office, 'Deactivate');
    await syncNow(agent);
    await agent.see('its data has been removed from this phone');
    await backToTabs(office, 1);
  });

  await test.step('The audit log tells the week', async () => {
    await openLink(office, 'Audit log');
    for (const words of [
      'Account deactivated',
      'Applicant erased',
      'Applications exported',
      'Board dashboard',
    ]) {
      await office.see(words);
    }
    await office.seeNo(NAME);
  });
});
