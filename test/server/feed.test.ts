import {DAY_MS} from '@vereda/domain/time/units';
import {pullChanges} from '@vereda/domain/wire/sync';
import {startLender, type Lender} from '../support/lender';
import {anApplicant} from '../support/records';

let lender: Lender;
beforeEach(async () => {
  lender = await startLender();
});
afterEach(() => lender.stop());

const pull = (viewer, since?) => viewer.call(pullChanges, {query: {since}});

it('misses nothing under concurrent writers', async () => {
  const agents = [lender.agent, await lender.addUser('agent')];
  const written = [];
  let isWriting = true;
  const writers = Array.from({length: 8}, async (_, index) => {
    const agent = agents[index % 2];
    for (let round = 0; round < 25; round++) {
      const batch = Array.from({length: 1 + ((round + index) % 4)}, () =>
        anApplicant(agent),
      );
      await agent.send('applicant', batch);
      written.push(...batch.map(({id}) => id));
    }
  });
  const finished = Promise.all(writers).finally(() => (isWriting = false));

  const seen = [];
  for (let cursor, isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await pull(lender.supervisor, cursor);
    expect(page.reset).toBeUndefined();
    seen.push(
      ...page.changes
        .filter(({entity}) => entity === 'applicant')
        .map(({entityId}) => entityId),
    );
    cursor = page.cursor;
  }
  await finished;
  expect(seen.sort()).toEqual(written.sort());
});

it('pages a large download, products and templates first', async () => {
  for (let batch = 0; batch < 6; batch++) {
    await lender.agent.send(
      'applicant',
      Array.from({length: 450}, () => anApplicant(lender.agent)),
    );
  }
  await lender.publishForm();
  const {changes, more} = await pull(lender.agent);
  const order = [...new Set(changes.map(({entity}) => entity))];
  expect([more, order.slice(0, 3)]).toEqual([
    true,
    ['metricDefinition', 'product', 'formTemplate'],
  ]);
  expect(await lender.agent.download('applicant')).toHaveLength(2700);
});

it('starts a supervisor afresh when their team gains an agent', async () => {
  const {cursor} = await pull(lender.supervisor);
  await lender.addUser('agent');
  expect(await pull(lender.supervisor, cursor)).toMatchObject({reset: 'scope'});
});

it('keeps an idle cursor good when old history is pruned, and resets one from before it', async () => {
  const {cursor: old} = await pull(lender.agent);
  await lender.agent.save('applicant', anApplicant(lender.agent));
  const {cursor: idle} = await pull(lender.agent, old);
  lender.controls.clockOffsetMs = 200 * DAY_MS;
  await lender.runJob('pruneFeed');
  lender.controls.clockOffsetMs = 0;
  expect((await pull(lender.agent, idle)).reset).toBeUndefined();
  expect((await pull(lender.agent, old)).reset).toBeDefined();
});

it('gives an administrator no applicant, and a supervisor none of another team', async () => {
  const otherTeam = await lender.addTeam();
  const stranger = await lender.addUser('agent', {teamId: otherTeam.id});
  await lender.submit(await lender.publishForm(), {}, stranger);
  expect(await lender.admin.download('applicant')).toEqual([]);
  expect(await lender.admin.download('application')).toEqual([]);
  expect(JSON.stringify(await pull(lender.supervisor))).not.toMatch(
    new RegExp(`${stranger.id}|${otherTeam.id}`),
  );
});
