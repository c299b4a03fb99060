import {aRequest} from '../../security/support/requests';
import {test} from '../support';

type Words = string | RegExp;
/** What to press and, if the screen that follows is to be checked, what shows that it is ready. */
type Step = Words | [press: Words, see: Words];

const WALKS: Record<string, {first: Words; steps: Step[]}> = {
  Templates: {
    first: '1 application failed',
    steps: [
      ['All steps', 'Word the consent'],
      'Close',
      ['New product', 'Save product'],
      'Close',
      [/^Business loan/, 'Form versions'],
      [/^Core product and terms/, 'Add a connection'],
      'Back',
      [/^Version 1/, 'Retire'],
      ['Copy to a draft', 'Add section'],
      [/^Amount/, 'Save field'],
      'Close',
      ['Rules', 'No eligibility rules'],
      ['Add rule', 'Save rule'],
      'Close',
      ['Preview', 'Next'],
    ],
  },
  People: {
    first: 'Administrators',
    steps: [
      ['Invite someone', 'Send invitation'],
      'Back',
      [/Ana Trujillo/, 'Last sync'],
      ['Deactivate', 'I understand'],
      'Close',
      'Back',
      ['Teams', '1 agent'],
      [/^Hills/, 'Team name'],
    ],
  },
  Metrics: {
    first: 'Top agents',
    steps: [
      [/^Team or agent/, 'Hills'],
      'Close',
      ['Ranking: Applications', 'Ranking'],
      'Back',
      ['Edit: Conversion rate', 'Save metric'],
    ],
  },
  Institution: {
    first: 'No core connected',
    steps: [
      ['Connect your core', 'Test connection'],
      'Back',
      [/^Name and region/, 'Currency code'],
      'Back',
      [/^Field work/, 'Route flexibility'],
      'Back',
      [/^Consent wording/, 'starting point'],
      'Back',
      [/^Audit log/, 'Signed in'],
      'Back',
      [/^Webhooks/, 'No webhooks yet'],
      'Back',
      [/^API keys/, 'No API keys yet'],
      'Back',
      [/^Exports/, 'What to export'],
      'Back',
      [/^Deletion requests/, 'Waiting for a decision'],
      ['New request', 'ID number'],
      'Back',
      [/^Ana Trujillo/, 'Erase data'],
    ],
  },
};

for (const [tab, {first, steps}] of Object.entries(WALKS)) {
  test(`axe finds nothing in an administrator’s ${tab}`, async ({
    lender,
    openPhone,
  }) => {
    const {admin, agent} = lender;
    await lender.untilStatus(
      await lender.submit(await lender.publishForm()),
      'error',
    );
    await agent.save('deletionRequest', aRequest(agent, 'user', agent));
    const phone = await openPhone(admin);

    await phone.openTab(tab);
    await phone.see(first);
    await phone.expectAccessible();
    for (const step of steps) {
      const [press, see] = [step].flat();
      await phone.press(press);
      if (see) {
        await phone.see(see);
        await phone.expectAccessible();
      }
    }
  });
}
