import {
  readApplication,
  readApplications,
  readProducts,
  readUsers,
  readVisit,
  readVisits,
} from '@vereda/domain/integrations/readApi';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import {startLender} from '../../support/lender';
import {AMOUNT_FIELD, TOWN} from '../../support/records';
import {addKey, cancelVisit, saveVisit} from './support';

const fields = [
  AMOUNT_FIELD,
  {key: 'crop', label: 'Crop', type: 'select', options: ['Café'], figure: true},
  {key: 'spouse', label: 'Spouse', type: 'text'},
  {key: 'children', label: 'Children', type: 'number'},
];
const answers = {
  amount: '2500.50',
  crop: 'Café',
  spouse: 'Hernán',
  children: '3',
};

let lender, key, template, approved, draft, visit;
beforeAll(async () => {
  lender = await startLender({settings: {apiKeyRequestsPerMinute: 1000}});
  key = await addKey(lender);
  await lender.connectCore();
  template = await lender.publishForm({fields});
  approved = await lender.untilStatus(
    await lender.submit(template, {answers}),
    'approved',
  );
  draft = await lender.submit(template, {status: 'draft'});
  visit = await cancelVisit(lender);
});
afterAll(() => lender.stop());

const idsOf = async (endpoint, query) =>
  (await key.call(endpoint, {query})).items.map(({id}) => id);

it('gives an application’s status, reference and figures, and no other answer', async () => {
  expect(await key.call(readApplication, {params: approved})).toEqual({
    id: approved.id,
    status: 'approved',
    agentId: lender.agent.id,
    productId: template.productId,
    templateVersion: 1,
    coreRef: approved.coreRef,
    failure: null,
    replaces: null,
    replacedBy: null,
    amount: approved.answers.amount,
    term: null,
    numbers: {amount: approved.answers.amount},
    choices: {crop: 'Café'},
    submittedAt: approved.submittedAt,
    statusChangedAt: approved.updatedAt,
  });
});

it('holds nothing about an applicant in any list', async () => {
  const lists = [readApplications, readVisits, readUsers, readProducts];
  const pages = await Promise.all(
    lists.map(list => key.call(list, {query: {}})),
  );
  const all = JSON.stringify([
    pages,
    await key.call(readVisit, {params: visit}),
  ]);
  for (const value of [visit.id, 'Ana Trujillo', 'Hills', 'Business loan']) {
    expect(all).toContain(value);
  }
  const {applicantId} = visit;
  for (const value of ['Rosa', 'Mesón', 'Hernán', TOWN.lng, applicantId, '@']) {
    expect(all).not.toContain(String(value));
  }
});

it('knows no draft', async () => {
  expect(await idsOf(readApplications, {})).toEqual([approved.id]);
  await expect(
    key.call(readApplication, {params: draft}),
  ).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('filters by status, agent, product, time of submission and time of change', async () => {
  const {id, agentId, productId, submittedAt, updatedAt} = approved;
  const matching = {
    status: 'approved',
    agentId,
    productId,
    from: submittedAt,
    changedSince: updatedAt,
  };
  expect(await idsOf(readApplications, matching)).toEqual([id]);
  for (const query of [
    {status: 'declined'},
    {agentId: productId},
    {productId: agentId},
    {to: submittedAt},
    {changedSince: toInstant(Date.parse(updatedAt) + 1)},
  ]) {
    expect(await idsOf(readApplications, query)).toEqual([]);
  }
});

it.each([
  {limit: 1001},
  {after: 'x'},
  {from: 'monday'},
  {status: 'draft'},
  {staus: 'approved'},
])('refuses %j, and names it', async query => {
  await expect(idsOf(readApplications, query)).rejects.toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining(Object.keys(query)[0]),
  });
});

it('gives each visit once, though visits are moved and added between pages', async () => {
  const agent = await lender.addUser('agent');
  const visits = await Promise.all(
    Array.from({length: 12}, () => saveVisit(agent)),
  );
  const seen = [];
  let page;
  do {
    const query = {agentId: agent.id, limit: 4, after: page?.next};
    page = await key.call(readVisits, {query});
    seen.push(...page.items.map(({id}) => id));
    await saveVisit(agent);
    await agent.send(
      'appointment',
      visits.reverse().map((moved, place) => ({
        ...moved,
        start: toInstant(Date.now() + place * DAY_MS),
      })),
    );
  } while (page.next);

  expect(seen).toEqual(expect.arrayContaining(visits.map(({id}) => id)));
  expect(new Set(seen).size).toBe(seen.length);
});
