import {randomUUID} from 'node:crypto';
import {optimizeRoute} from '@vereda/domain/routes/wire';
import {DAY_MS} from '@vereda/domain/time/units';
import {sendPings} from '@vereda/domain/tracking/wire';
import {
  readInstitution,
  saveInstitution,
} from '@vereda/server/institution/settings';
import {tracking} from '@vereda/server/tracking/index';
import {readLatestPings} from '@vereda/server/tracking/pings';
import {readTrail} from '@vereda/server/tracking/read';
import {startLender, type Lender} from '../../support/lender';
import {TOWN} from '../../support/records';

const DAY = new Date(Date.now() - 3 * DAY_MS).toISOString().slice(0, 10);
const METRES_PER_DEGREE = 111_195.08;

let lender: Lender;
let agent;
beforeAll(async () => {
  lender = await startLender();
  await lender.server.services.write(tx =>
    saveInstitution(tx, {timeZone: 'America/Bogota', pingRetentionDays: 7}),
  );
});
beforeEach(async () => {
  lender.controls.clockOffsetMs = 0;
  agent = await lender.addUser('agent');
});
afterAll(() => lender.stop());

const at = time => new Date(`${DAY}T${time}:00-05:00`).toISOString();
const aShift = (from, to?) => ({
  id: randomUUID(),
  agentId: agent.id,
  startedAt: at(from),
  endedAt: to && at(to),
});
const aPing = (time, metresNorth = 0, changes = {}) => ({
  id: randomUUID(),
  at: at(time),
  lat: TOWN.lat + metresNorth / METRES_PER_DEGREE,
  lng: TOWN.lng,
  accuracyM: 10,
  ...changes,
});
const send = (pings, rest = {}) =>
  agent.call(sendPings, {body: {pings, ...rest}});
const rowsOf = (table, column = 'agentId') =>
  lender.server.services.db
    .selectFrom(table)
    .selectAll()
    .where(column, '=', agent.id)
    .execute();
const latest = async () =>
  (await readLatestPings(lender.server.services, [agent.id])).get(agent.id);

describe('a ping', () => {
  it('is stored only from the start of a shift to its end or the cut-off', async () => {
    await agent.send('shift', [aShift('08:00', '12:00'), aShift('14:00')]);
    const times = ['07:59', '08:00', '11:59', '12:01', '19:59', '20:01'];

    expect(await send(times.map(time => aPing(time)))).toEqual({
      stored: 3,
      discarded: 3,
      message: expect.stringContaining('outside every shift'),
    });
    expect((await rowsOf('pings')).map(ping => ping.at).sort()).toEqual(
      ['08:00', '11:59', '19:59'].map(at),
    );
  });

  it('can bring its shift along when it arrives first', async () => {
    const shift = aShift('08:00');
    await send([aPing('08:02')], {shifts: [shift]});
    await agent.save('shift', shift);

    expect(await rowsOf('pings')).toHaveLength(1);
    expect(await agent.download('shift')).toMatchObject([{id: shift.id}]);
  });

  it('is dropped once its shift turns out to have ended before it', async () => {
    const shift = await agent.save('shift', aShift('08:00'));
    await send([aPing('09:00'), aPing('11:00', 900)]);
    await agent.save('shift', {...shift, endedAt: at('10:00')});

    expect(await rowsOf('pings')).toMatchObject([{at: at('09:00')}]);
    expect(await latest()).toMatchObject({at: at('09:00')});
    expect(await rowsOf('pingDays')).toMatchObject([{pings: 1, distanceM: 0}]);
  });

  it('belongs to its sender, who cannot borrow a colleague’s shift', async () => {
    const shift = await agent.save('shift', aShift('08:00'));
    const body = {
      pings: [aPing('09:00', 0, {agentId: agent.id})],
      shifts: [{...shift, endedAt: at('10:00')}],
    };
    expect(await lender.agent.call(sendPings, {body})).toEqual({
      stored: 0,
      discarded: 1,
      message: expect.stringContaining('outside every shift'),
    });
    expect(await rowsOf('shifts')).toMatchObject([{endedAt: null}]);
    expect(await lender.agent.download('shift')).toEqual([]);
    await expect(
      lender.supervisor.call(sendPings, {body}),
    ).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('is put on the server’s clock when the phone’s is a year ahead', async () => {
    const ahead = minutes =>
      new Date(Date.now() + 365 * DAY_MS + minutes * 60_000);
    lender.controls.clockOffsetMs = Date.parse(at('10:00')) - Date.now();
    await send([aPing('10:00', 0, {at: ahead(-1)})], {
      shifts: [{...aShift('08:00'), startedAt: ahead(-5)}],
      sentAt: ahead(0),
    });
    expect(await rowsOf('pingDays')).toMatchObject([{day: DAY, pings: 1}]);
  });

  it('is refused with its cause when it is no position', async () => {
    await expect(send([aPing('09:00', 0, {lat: 91})])).rejects.toThrow('lat');
  });
});

describe('a shift', () => {
  it('stays ended when its start arrives again', async () => {
    const shift = await agent.save('shift', aShift('08:00', '10:00'));
    await agent.save('shift', {
      ...shift,
      startedAt: at('06:00'),
      endedAt: undefined,
    });
    expect(await lender.supervisor.find('shift', shift.id)).toMatchObject(
      shift,
    );
  });
});

describe('a day', () => {
  beforeEach(() => agent.save('shift', aShift('08:00')));

  it('has the same totals when its pings come late, twice and at once', async () => {
    const pings = [
      aPing('09:00'),
      aPing('09:02', 1000),
      aPing('09:04', 200),
      aPing('19:30', 700),
    ];
    await send([pings[3], pings[0], pings[0]]);
    await Promise.all([...pings, ...pings].map(ping => send([ping])));

    expect(await rowsOf('pingDays')).toMatchObject([
      {day: DAY, pings: 4, distanceM: 2300},
    ]);
    expect(await latest()).toMatchObject({at: at('19:30')});
  });

  it('leaves the pin alone when its pings come after a later day’s', async () => {
    const nextDay = new Date(Date.parse(at('09:00')) + DAY_MS).toISOString();
    await send([aPing('09:00', 0, {at: nextDay})], {
      shifts: [{...aShift('08:00'), startedAt: nextDay}],
    });
    await send([aPing('19:00')]);
    expect(await latest()).toMatchObject({at: nextDay});
  });

  it('keeps impossible fixes out of the pin and the distance', async () => {
    await send([
      aPing('09:00', 0, {battery: -1}),
      aPing('09:02', 500, {battery: 64}),
      aPing('09:04', 400_000),
      aPing('09:06', 900, {mocked: true}),
      aPing('09:08', 900, {accuracyM: 3000}),
    ]);
    expect(await latest()).toMatchObject({at: at('09:02'), battery: 64});
    expect(await rowsOf('pingDays')).toMatchObject([
      {pings: 5, mocked: 1, distanceM: 500},
    ]);
  });

  it('is totalled ping by ping as it is at once, without reading the earlier ones', async () => {
    const metres = [
      400_000, 0, 500, 1500, 1500, 1500, 1500, 900, 800_000, 800_400, 800_900,
    ];
    const pings = () =>
      metres.map((north, step) => aPing(`09:${10 + step * 2}`, north));
    await send(pings());
    const [atOnce] = await rowsOf('pingDays');
    expect(atOnce).toMatchObject({distanceM: 3000, tripM: 3000, jumps: 1});

    agent = await lender.addUser('agent');
    await agent.save('shift', aShift('08:00'));
    for (const ping of pings()) {
      await lender.server.services.db
        .deleteFrom('pings')
        .where('agentId', '=', agent.id)
        .execute();
      await send([ping]);
    }
    expect(await rowsOf('pingDays')).toEqual([{...atOnce, agentId: agent.id}]);
  });

  it('shows a gap in the trail where location stopped for 20 minutes', async () => {
    await send(['09:00', '09:02', '09:22', '09:24'].map(time => aPing(time)));
    const {services} = lender.server;
    const trail = await readTrail(
      services,
      agent.id,
      DAY,
      await readInstitution(services),
    );
    expect(trail.segments.map(fixes => fixes.map(fix => fix.at))).toEqual([
      [at('09:00'), at('09:02')],
      [at('09:22'), at('09:24')],
    ]);
  });

  it('takes no more pings once it has 10,000', async () => {
    const replies = [];
    while (replies.length < 6) {
      replies.push(
        await send(Array.from({length: 2000}, () => aPing('09:00'))),
      );
    }
    expect(replies.slice(-2)).toEqual([
      {stored: 2000, discarded: 0},
      {stored: 0, discarded: 2000, message: expect.stringContaining('at most')},
    ]);
  });

  it('teaches the planner the agent’s speed', async () => {
    const speed = async () =>
      (
        await agent.call(optimizeRoute, {
          body: {departAt: at('08:00'), stops: []},
        })
      ).speedKmh;
    expect(await speed()).toBe(15);

    // Half an hour at 45 km/h, which weighs as much as the default.
    await send(
      [10, 15, 20, 25, 30, 35, 40].map(min => aPing(`09:${min}`, min * 750)),
    );
    expect(await speed()).toBe(30);
  });

  it('loses its pings after the retention period, and keeps its totals', async () => {
    await send([aPing('09:00'), aPing('09:02', 500)]);
    await lender.runJob('pruneTrails');
    expect(await rowsOf('pings')).toHaveLength(2);

    lender.controls.clockOffsetMs = 6 * DAY_MS;
    await lender.runJob('pruneTrails');
    expect(await send([aPing('09:04')])).toEqual({
      stored: 0,
      discarded: 1,
      message: expect.stringContaining('retention'),
    });
    expect(await rowsOf('pings')).toEqual([]);
    expect(await latest()).toBeUndefined();
    expect(await rowsOf('pingDays')).toMatchObject([
      {pings: 2, distanceM: 500},
    ]);
  });

  it('leaves no position behind when its agent is erased', async () => {
    await send([aPing('09:00')]);
    await lender.server.services.write(tx => tracking.eraseUser(tx, agent.id));
    for (const table of ['pings', 'shifts']) {
      expect(await rowsOf(table)).toEqual([]);
    }
    expect(await rowsOf('trails', 'id')).toEqual([]);
  });
});
