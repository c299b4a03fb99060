import {randomUUID} from 'node:crypto';
import {optimizeRoute} from '@vereda/domain/routes/wire';
import {erase} from '../../security/support/requests';
import {startLender, type Lender} from '../../support/lender';
import {TOWN} from '../../support/records';
import {book, minutesAgo} from '../visits/support';

let lender: Lender;
let far, near;
beforeAll(async () => {
  lender = await startLender();
});
beforeEach(async () => {
  lender.controls.isRoutingDown = false;
  far = await book(lender.agent, {
    lat: TOWN.lat + 0.02,
    start: minutesAgo(-30),
  });
  near = await book(lender.agent, {
    lat: TOWN.lat + 0.01,
    start: minutesAgo(-60),
  });
});
afterAll(() => lender.stop());

const optimize = (stops, sender = lender.agent) =>
  sender.call(optimizeRoute, {
    body: {origin: TOWN, departAt: minutesAgo(0), stops},
  });
const held = visit => lender.supervisor.find('appointment', visit.id);
const placesOf = (...visits) =>
  Promise.all(visits.map(async visit => (await held(visit)).routeOrder));

it('orders the stops and shows that order to the supervisor', async () => {
  const route = await optimize([far, near]);
  expect(route.stops.map(stop => stop.id)).toEqual([near.id, far.id]);
  expect(route.totalDistanceM).toBe(2224);
  expect(await placesOf(near, far)).toEqual([1, 2]);
});

it('overwrites no edit that a supervisor made before or during the planning', async () => {
  const edit = {durationMin: 90, updatedAt: minutesAgo(1)};
  await lender.supervisor.save('appointment', {...near, ...edit});
  await optimize([far, near]);
  await lender.supervisor.save('appointment', {...far, ...edit});

  expect(await held(near)).toMatchObject({...edit, routeOrder: 1});
  expect(await held(far)).toMatchObject({...edit, routeOrder: 2});
});

it('says that it is unavailable when the planner fails, and goes back to start times', async () => {
  await optimize([far, near]);
  lender.controls.isRoutingDown = true;
  await expect(optimize([far, near])).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(await placesOf(far, near)).toEqual([1, 2]);
});

it('does not send back a visit that was erased before the phone heard of it', async () => {
  await erase(lender.admin, 'applicant', {id: far.applicantId});
  await optimize([far, near]);
  expect(await held(far)).toBeUndefined();
});

it('never orders another agent’s visits', async () => {
  await optimize([far, near], await lender.addUser('agent'));
  expect(await placesOf(far, near)).toEqual([undefined, undefined]);
});

it('refuses more than 25 stops', async () => {
  const stops = Array.from({length: 26}, () => ({...far, id: randomUUID()}));
  await expect(optimize(stops)).rejects.toThrow('at most 25 stops');
});

it('limits how often one agent may plan, and lets the others go on', async () => {
  const eager = await lender.addUser('agent');
  const results = await Promise.allSettled(
    Array.from({length: 31}, () => optimize([], eager)),
  );
  expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
    {reason: {code: 'rate_limited'}},
  ]);
  expect(await eager.download('appointment')).toEqual([]);
  expect((await optimize([near])).stops).toHaveLength(1);
});
