import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@vereda/domain/time/units';
import {pushItems} from '@vereda/domain/wire/sync';
import {visits} from '@vereda/server/visits/index';
import {startLender, type Lender} from '../../support/lender';
import {anAppointment, TOWN} from '../../support/records';
import {book, minutesAgo, resultOf} from './support';

let lender: Lender;
beforeAll(async () => {
  lender = await startLender();
});
afterAll(() => lender.stop());

const rowOf = ({id}) =>
  lender.server.services.db
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

async function checkIn(fix, claims = {}) {
  const visit = await book(lender.agent);
  const at = minutesAgo(30);
  await lender.agent.save('appointment', {
    ...visit,
    status: 'checkedIn',
    checkIn: {at, fix: fix && {...TOWN, accuracyM: 10, at, ...fix}, ...claims},
    updatedAt: at,
  });
  return lender.supervisor.find('appointment', visit.id);
}

describe('booking', () => {
  it('shows a visit to its agent and their supervisor, and to nobody else', async () => {
    const colleague = await lender.addUser('agent');
    const stranger = await lender.addUser('supervisor', {
      teamId: (await lender.addTeam()).id,
    });
    const visit = await book(lender.agent, {address: 'Finca La Esperanza'});

    expect(await lender.agent.find('appointment', visit.id)).toEqual(visit);
    expect(await lender.supervisor.find('appointment', visit.id)).toEqual(
      visit,
    );
    for (const outsider of [colleague, stranger, lender.admin]) {
      expect(await outsider.download('appointment')).toEqual([]);
      const result = await resultOf(outsider, 'appointment', visit);
      expect([result.code, result.data]).toEqual(['forbidden', undefined]);
    }
  });

  it('books an agent’s visit for that agent, whomever it names', async () => {
    const colleague = await lender.addUser('agent');
    const visit = await book(lender.agent, {}, colleague);
    expect((await rowOf(visit)).agentId).toBe(lender.agent.id);
  });

  it('sends the applicant along with a visit that a supervisor books', async () => {
    const visit = await book(lender.supervisor, {}, lender.agent);
    expect(await lender.agent.find('appointment', visit.id)).toBeDefined();
    expect(
      await lender.agent.find('applicant', visit.applicantId),
    ).toBeDefined();
  });

  it('refuses a supervisor’s booking for another team’s agent', async () => {
    const outsider = await lender.addUser('agent', {
      teamId: (await lender.addTeam('Plains')).id,
    });
    await expect(book(lender.supervisor, {}, outsider)).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(await outsider.download('applicant')).toEqual([]);
  });

  it('asks again for a visit whose applicant has not arrived', async () => {
    const visit = anAppointment(lender.agent, {id: randomUUID()});
    const {code} = await resultOf(lender.agent, 'appointment', visit);
    expect(code).toBe('missing_parent');
  });

  it('refuses to cancel without a reason', async () => {
    await expect(
      book(lender.agent, {status: 'cancelled', cancelReason: '  '}),
    ).rejects.toThrow('cancelReason');
  });

  it('stores no address, place or reason in the clear', async () => {
    const visit = await book(lender.agent, {
      address: 'Finca La Esperanza',
      status: 'cancelled',
      cancelReason: 'In hospital',
    });
    const stored = Object.values(await rowOf(visit)).join();
    expect(stored).not.toMatch(/Esperanza|hospital|75\.6278/);
  });
});

describe('conflicts', () => {
  it('keeps the latest edit and gives it to the sender of an older one', async () => {
    const visit = await book(lender.agent);
    const later = {...visit, durationMin: 90, updatedAt: minutesAgo(5)};
    await lender.supervisor.save('appointment', later);

    const older = {...visit, status: 'confirmed', updatedAt: minutesAgo(10)};
    expect(await resultOf(lender.agent, 'appointment', older)).toMatchObject({
      code: 'superseded',
      data: later,
    });
  });

  it('keeps in the history an outcome that lost to a supervisor who knew nothing of it', async () => {
    const {agent, supervisor} = lender;
    const visit = await book(agent);
    await supervisor.save('appointment', {
      ...visit,
      durationMin: 90,
      updatedAt: minutesAgo(5),
    });

    const done = {...visit, status: 'completed', updatedAt: minutesAgo(10)};
    for (const sent of [{...done, status: 'confirmed'}, done, done]) {
      expect((await resultOf(agent, 'appointment', sent)).code).toBe(
        'superseded',
      );
    }
    expect(await supervisor.find('appointment', visit.id)).toMatchObject({
      status: 'scheduled',
      history: [{agentId: agent.id, status: 'completed', at: done.updatedAt}],
    });
  });

  it.each([
    ['a year ahead', new Date(Date.now() + 365 * DAY_MS).toISOString()],
    ['at 1970', '1970-01-01T00:10:00.000Z'],
  ])(
    'lets a supervisor’s edit stand after one from a phone %s',
    async (_, clock) => {
      const visit = await book(lender.agent);
      const data = {...visit, status: 'confirmed', updatedAt: clock};
      const item = {
        entity: 'appointment',
        entityId: visit.id,
        op: 'upsert',
        data,
      };
      await lender.agent.call(pushItems, {
        body: {items: [{id: randomUUID(), ...item}], sentAt: clock},
      });
      expect((await rowOf(visit)).status).toBe('confirmed');

      await lender.supervisor.save('appointment', {
        ...data,
        durationMin: 90,
        updatedAt: minutesAgo(0),
      });
      expect((await rowOf(visit)).durationMin).toBe(90);
    },
  );

  it('never lets an edit change the agent', async () => {
    const colleague = await lender.addUser('agent');
    const visit = await book(lender.agent);
    await lender.supervisor.save('appointment', {
      ...visit,
      agentId: colleague.id,
    });
    expect((await rowOf(visit)).agentId).toBe(lender.agent.id);
  });

  it('announces a closed visit once, however often it is sent', async () => {
    const visit = {...(await book(lender.agent)), status: 'completed'};
    const viewer = {...lender.agent, agentIds: [lender.agent.id]};
    const announce = jest.fn();
    for (let sent = 0; sent < 2; sent++) {
      await lender.server.services.write(tx =>
        visits.entities.appointment.upsert({...tx, announce}, viewer, [visit]),
      );
    }
    expect(announce.mock.calls).toEqual([
      [{type: 'appointment.closed', id: visit.id, status: 'completed'}],
    ]);
  });
});

describe('a check-in', () => {
  const KILOMETRE_NORTH = {lat: TOWN.lat + 0.009};

  it('has no flag on the spot', async () => {
    expect((await checkIn({})).checkIn).toMatchObject({
      distanceM: 0,
      flags: [],
    });
  });

  it('is flagged a kilometre away, whatever the phone claims', async () => {
    const visit = await checkIn(KILOMETRE_NORTH, {distanceM: 3, flags: []});
    expect(visit.checkIn).toMatchObject({distanceM: 1001, flags: ['distant']});
  });

  it('is kept with a mocked fix, with a flag that the supervisor sees', async () => {
    expect(await checkIn({mocked: true})).toMatchObject({
      status: 'checkedIn',
      checkIn: {flags: ['mocked']},
    });
  });

  it('records no GPS with no fix, or one that is 40 minutes old', async () => {
    for (const fix of [undefined, {at: minutesAgo(70)}]) {
      expect((await checkIn(fix)).checkIn).toEqual({
        at: expect.any(String),
        flags: ['noGps'],
      });
    }
  });

  it('is flagged when a visit is completed without one', async () => {
    const visit = await book(lender.agent, {status: 'completed'});
    expect((await rowOf(visit)).checkInFlags).toEqual(['noGps']);
  });

  it('keeps its flag when the agent then moves the pin or drops the evidence', async () => {
    const visit = await checkIn(KILOMETRE_NORTH);
    for (const changes of [KILOMETRE_NORTH, {checkIn: undefined}]) {
      await lender.agent.save('appointment', {...visit, ...changes});
      expect((await rowOf(visit)).checkInFlags).toEqual(['distant']);
    }
  });
});

describe('erasure and age', () => {
  const erase = (kind, who) =>
    lender.server.services.write(async tx => {
      for (const subject of lender.server.services.subjects) {
        await subject[kind]?.(tx, who);
      }
    });

  it('keeps only the figures of an erased applicant’s visits', async () => {
    const visit = {...(await checkIn({mocked: true})), status: 'completed'};
    await lender.agent.save('appointment', visit);
    await erase('eraseApplicants', [visit.applicantId]);

    expect(await rowOf(visit)).toMatchObject({
      status: 'completed',
      checkInFlags: ['mocked'],
      sealedDetails: null,
      sealedFix: null,
    });
    expect(await lender.agent.find('appointment', visit.id)).toBeUndefined();
    expect((await resultOf(lender.agent, 'appointment', visit)).code).toBe(
      'erased',
    );
  });

  it('forgets where an erased agent stood', async () => {
    const visit = await checkIn({});
    await lender.server.services.write(tx =>
      visits.eraseUser(tx, lender.agent.id),
    );
    const held = await lender.supervisor.find('appointment', visit.id);
    expect(held.checkIn).toEqual({...visit.checkIn, fix: undefined});
  });

  it('takes finished visits off phones after 90 days, and leaves open ones', async () => {
    const longAgo = minutesAgo(91 * 24 * 60);
    const old = {start: longAgo, updatedAt: longAgo};
    const finished = await book(lender.agent, {...old, status: 'noShow'});
    const open = await book(lender.agent, old);
    await lender.runJob('withdrawFinishedVisits');

    expect(await lender.agent.find('appointment', finished.id)).toBeUndefined();
    expect(await lender.agent.find('appointment', open.id)).toBeDefined();
  });
});
