import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import {pullChanges} from '@vereda/domain/wire/sync';
import {startLender, type Lender} from '../support/lender';
import {AMOUNT_FIELD, anApplicant, anApplication} from '../support/records';

let lender: Lender;
let template;
beforeAll(async () => {
  lender = await startLender();
  await lender.connectCore();
  template = await lender.publishForm({
    fields: [
      AMOUNT_FIELD,
      {
        key: 'other',
        label: 'Other income',
        type: 'select',
        options: ['yes', 'no'],
      },
      {
        key: 'extra',
        label: 'How much',
        type: 'currency',
        required: true,
        showIf: {key: 'other', equals: 'yes'},
      },
    ],
  });
});
beforeEach(() => lender.core.setMode('approve'));
afterAll(() => lender.stop());

const send = async (application, op?) =>
  (await lender.agent.send('application', [application], op))[0];
const copyOf = original =>
  anApplication(lender.agent, {id: original.applicantId}, template, {
    replaces: original.id,
  });

async function failedApplication() {
  lender.core.setMode('500');
  const application = await lender.submit(template);
  await lender.untilStatus(application, 'error');
  lender.core.setMode('approve');
  return application;
}

it('checks the answers again, and drops those that are hidden', async () => {
  await expect(
    lender.submit(template, {answers: {amount: '50'}}),
  ).rejects.toMatchObject({
    code: 'invalid_answers',
    message: expect.stringContaining('amount'),
  });
  const {id} = await lender.submit(template, {
    answers: {amount: '300', other: 'no', extra: '900'},
  });
  expect(
    Object.keys((await lender.agent.find('application', id)).answers),
  ).toEqual(['amount', 'other']);
});

it('names an answer that it dropped because no field asks for it', async () => {
  const {agent} = lender;
  const applicant = await agent.save('applicant', anApplicant(agent));
  const answers = {amount: '300', other: 'no', amonut: '900'};
  expect(
    await agent.send('application', [
      anApplication(agent, applicant, template, {answers}),
    ]),
  ).toMatchObject([
    {status: 200, message: 'answers: The form has no field amonut'},
  ]);
});

it('ignores a decision, a reference and an owner that the phone sends', async () => {
  const forged = {
    status: 'draft',
    coreRef: 'X',
    decisionReasons: ['Mine'],
    agentId: lender.supervisor.id,
  };
  const draft = await lender.submit(template, forged);
  const stored = await lender.agent.find('application', draft.id);
  expect([stored.coreRef, stored.decisionReasons, stored.agentId]).toEqual([
    undefined,
    [],
    lender.agent.id,
  ]);
  expect(await send({...draft, status: 'approved'})).toMatchObject({
    status: 400,
  });
});

it('refuses answers past 256 KB', async () => {
  const answers = Object.fromEntries(
    Array.from({length: 70}, (_, key) => [key, 'a'.repeat(4000)]),
  );
  await expect(
    lender.submit(template, {status: 'draft', answers}),
  ).rejects.toMatchObject({code: 'too_large'});
});

it('shows a draft to its agent alone', async () => {
  const {id} = await lender.submit(template, {status: 'draft', answers: {}});
  expect(await lender.agent.find('application', id)).toBeDefined();
  expect(await lender.supervisor.find('application', id)).toBeUndefined();
});

it('deletes a draft for good, but nothing later', async () => {
  const draft = await lender.submit(template, {status: 'draft'});
  expect(await send(draft, 'delete')).toMatchObject({status: 200});
  expect(await send(draft)).toMatchObject({code: 'not_found'});
  expect(await lender.agent.find('application', draft.id)).toBeUndefined();
  expect(await send(await lender.submit(template), 'delete')).toMatchObject({
    status: 409,
  });
});

it('keeps a draft deleted when its deletion overtook it', async () => {
  const applicant = await lender.agent.save(
    'applicant',
    anApplicant(lender.agent),
  );
  const draft = anApplication(lender.agent, applicant, template, {
    status: 'draft',
  });
  await send(draft, 'delete');
  expect(await send(draft)).toMatchObject({code: 'not_found'});
});

it('takes an application once when five copies of the request race', async () => {
  const applicant = await lender.agent.save(
    'applicant',
    anApplicant(lender.agent),
  );
  const application = anApplication(lender.agent, applicant, template);
  const results = await Promise.all(
    Array.from({length: 5}, () => send(application)),
  );
  expect(results.map(({status}) => status).sort()).toEqual([
    200, 409, 409, 409, 409,
  ]);
});

it('takes a failed application again only when its attempt has risen', async () => {
  const application = await failedApplication();
  expect(await send(application)).toMatchObject({
    status: 409,
    data: {status: 'error'},
  });
  expect(await send({...application, attempt: 1})).toMatchObject({status: 200});
  await lender.untilStatus(application, 'approved');
  expect(await send({...application, attempt: 2})).toMatchObject({status: 409});
});

describe('a copy', () => {
  it('ends its original’s Retry, and has no twin', async () => {
    const original = await failedApplication();
    const [copy, twin] = [copyOf(original), copyOf(original)];
    expect(await lender.agent.send('application', [copy, twin])).toMatchObject([
      {status: 200},
      {code: 'already_replaced'},
    ]);
    expect(await send({...original, attempt: 1})).toMatchObject({
      status: 409,
      data: {replacedBy: copy.id},
    });
  });

  it('is taken once, and never refused, when repeats of its request race', async () => {
    const copy = copyOf(await failedApplication());
    const results = await Promise.all(
      Array.from({length: 5}, () => send(copy)),
    );
    expect(results.flatMap(({code}) => code ?? [])).toEqual(
      Array(4).fill('already_submitted'),
    );
  });

  it('is refused while its original is open or approved', async () => {
    expect(await send(copyOf(await lender.submit(template)))).toMatchObject({
      code: 'wrong_state',
    });
  });

  it('keeps out an original that arrives after it', async () => {
    const applicant = await lender.agent.save(
      'applicant',
      anApplicant(lender.agent),
    );
    const original = anApplication(lender.agent, applicant, template);
    expect(await send(copyOf(original))).toMatchObject({status: 200});
    expect(await send(original)).toMatchObject({code: 'already_replaced'});
  });
});

it('flags one ID number under two agents, for the supervisor only', async () => {
  const colleague = await lender.addUser('agent');
  const ids = [];
  for (const [agent, idNumber] of [
    [lender.agent, 'AB 12.345'],
    [colleague, 'ab-12345'],
  ]) {
    const applicant = await agent.save(
      'applicant',
      anApplicant(agent, {idNumber}),
    );
    ids.push(
      (
        await agent.save(
          'application',
          anApplication(agent, applicant, template),
        )
      ).id,
    );
  }
  const flagged = (await lender.supervisor.download('application')).filter(
    ({duplicateId}) => duplicateId,
  );
  expect(flagged.map(({id}) => id).sort()).toEqual([...ids].sort());
  expect(
    (await colleague.find('application', ids[1])).duplicateId,
  ).toBeUndefined();
});

it('keeps a newer consent that comes with older details', async () => {
  const applicant = await lender.agent.save(
    'applicant',
    anApplicant(lender.agent, {consentAt: undefined}),
  );
  const yesterday = toInstant(Date.now() - DAY_MS);
  await lender.agent.save('applicant', {
    ...applicant,
    phone: '1',
    consentAt: yesterday,
    updatedAt: yesterday,
  });
  expect(await lender.agent.find('applicant', applicant.id)).toMatchObject({
    phone: applicant.phone,
    consentAt: yesterday,
  });
});

it('takes finished work off phones after 90 days, and leaves the applicant', async () => {
  const application = await lender.submit(template);
  await lender.untilStatus(application, 'approved');
  const {cursor} = await lender.agent.call(pullChanges, {query: {}});
  lender.controls.clockOffsetMs = 91 * DAY_MS;
  await lender.runJob('withdrawFinishedApplications');
  lender.controls.clockOffsetMs = 0;

  const {changes} = await lender.agent.call(pullChanges, {
    query: {since: cursor},
  });
  expect(changes).toContainEqual({
    entity: 'application',
    entityId: application.id,
    op: 'delete',
  });
  expect(
    await lender.agent.find('applicant', application.applicantId),
  ).toBeDefined();
});
