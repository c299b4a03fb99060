import {freshnessOf} from '@vereda/domain/supervision/freshness';
import {troubleIn} from '@vereda/domain/supervision/insights/workday';
import {at, ms, north, visit} from './builders';

/** At 10:00, for an agent who is on shift and was in town a minute ago. */
const troubleWith = day =>
  troubleIn(
    {
      agentId: 'ana',
      onShiftSince: at('08:00'),
      at: at('09:59'),
      ...north(0),
      visits: [],
      ...day,
    },
    {nowMs: ms('10:00'), flexMin: 120},
  );

test.each([
  [-5_000, 'live'],
  [119_999, 'live'],
  [120_000, 'stale'],
  [900_000, 'stale'],
  [900_001, 'offline'],
])('a position %i ms old is %s', (ageMs, freshness) => {
  expect(freshnessOf(at('10:00'), ms('10:00') + ageMs)).toBe(freshness);
});

describe('a confirmed visit', () => {
  test('that is too far to reach comes with the distance and the arrival time', () => {
    const far = visit('10:15', 15);
    expect(troubleWith({visits: [far]})).toEqual({
      kind: 'likelyLate',
      agentId: 'ana',
      appointmentIds: [far.id],
      since: at('10:15'),
      eta: at('11:00'),
      distanceM: 15_000,
    });
  });

  test('is within reach of an agent who is known to travel fast', () => {
    expect(
      troubleWith({visits: [visit('10:15', 15)], speed: 40}),
    ).toBeUndefined();
  });

  test('is at risk from the visit in progress, and from an earlier promise', () => {
    const next = visit('10:30', 1);
    const inProgress = visit('09:30', 0, {
      status: 'checkedIn',
      durationMin: 90,
      checkIn: {at: at('09:50'), flags: []},
    });
    for (const obstacle of [inProgress, visit('10:20', -5)]) {
      expect(troubleWith({visits: [next, obstacle]})).toMatchObject({
        appointmentIds: [next.id],
      });
    }
  });

  test('is not at risk from a visit that can move, or one that is lost already', () => {
    const next = visit('10:30', 1);
    const lost = visit('08:30', 20);
    const movable = visit('10:00', 20, {status: 'scheduled'});
    expect(troubleWith({visits: [movable, next]})).toBeUndefined();
    expect(troubleWith({visits: [lost, next]}).appointmentIds).toEqual([
      lost.id,
    ]);
  });

  test('is not missed by an agent who waits at the door', () => {
    expect(troubleWith({visits: [visit('09:15', 0.1)]})).toBeUndefined();
  });

  test('is not judged from an old position', () => {
    expect(
      troubleWith({at: at('09:40'), visits: [visit('10:15', 15)]}),
    ).toBeUndefined();
  });
});

describe('silence on shift', () => {
  test('counts after half an hour, with the last battery reading', () => {
    expect(troubleWith({at: at('09:30')})).toBeUndefined();
    expect(troubleWith({at: at('09:29'), battery: 4})).toMatchObject({
      kind: 'silent',
      since: at('09:29'),
      battery: 4,
      isSyncing: false,
    });
  });

  test('runs from the start of the shift, not from yesterday’s position', () => {
    const yesterday = {at: at('17:00', '2027-03-09'), battery: 4};
    expect(
      troubleWith({...yesterday, onShiftSince: at('09:45')}),
    ).toBeUndefined();
    expect(troubleWith(yesterday)).toMatchObject({
      since: at('08:00'),
      battery: undefined,
    });
  });

  test('tells a phone with no location from one with no signal', () => {
    expect(troubleWith({at: undefined, lastSyncAt: at('09:59')})).toMatchObject(
      {
        kind: 'silent',
        isSyncing: true,
      },
    );
  });
});

describe('an agent off shift', () => {
  const offShift = {onShiftSince: undefined, at: undefined};

  test('needs attention once a visit is overdue, with all that waits', () => {
    const visits = [visit('09:30', 1), visit('14:00', 2)];
    expect(troubleWith({...offShift, visits})).toMatchObject({
      kind: 'offShift',
      since: at('09:30'),
      appointmentIds: visits.map(({id}) => id),
    });
  });

  test.each([
    ['with nothing due yet', [visit('09:50', 1)]],
    ['whose visit may still move', [visit('08:30', 1, {status: 'scheduled'})]],
    ['who has finished', [visit('08:30', 1, {status: 'completed'})]],
    [
      'who is at a visit',
      [visit('09:00', 1), visit('09:30', 1, {status: 'checkedIn'})],
    ],
  ])('%s is left alone', (_, visits) => {
    expect(troubleWith({...offShift, visits})).toBeUndefined();
  });
});
