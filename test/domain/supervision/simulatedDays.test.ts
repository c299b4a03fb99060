import {troubleIn} from '@vereda/domain/supervision/insights/workday';
import {DAY_MS, MINUTE_MS, toInstant} from '@vereda/domain/time/units';
import {learnSpeed} from '@vereda/domain/tracking/speed';
import {traceTrail} from '@vereda/domain/tracking/trail';
import {localTime, planRound} from '../../../dev/sample/round';

// Twelve agents for twenty days, each riding the sample's roads to five visits.
const ROUNDS = Array.from({length: 240}, (_, index) =>
  planRound(
    {id: `agent ${index % 12}`, team: index % 2 ? 'North' : 'South'},
    localTime('2027-06-01', '08:00') + Math.floor(index / 12) * DAY_MS,
    Array(5).fill(undefined),
  ),
);
const speed = learnSpeed(
  traceTrail(
    ROUNDS.map(({trail}) =>
      trail.map(point => ({
        ...point,
        at: toInstant(point.atMs),
        accuracyM: 10,
      })),
    ),
  ),
);

function placeAt(trail, nowMs) {
  const next = trail.findIndex(({atMs}) => atMs > nowMs);
  const [from, to] = trail.slice(next - 1);
  const share = (nowMs - from.atMs) / (to.atMs - from.atMs);
  const along = axis => from[axis] + (to[axis] - from[axis]) * share;
  return {lat: along('lat'), lng: along('lng')};
}

/** When a round is first reported, looking every five minutes. `book` may change a booking. */
function firstAlarm(
  {startMs, endMs, trail, visits},
  book = (visit, _place) => visit,
) {
  for (let nowMs = startMs; nowMs < endMs; nowMs += 5 * MINUTE_MS) {
    const at = toInstant(nowMs);
    const day = {
      ...placeAt(trail, nowMs),
      agentId: 'ana',
      at,
      speed,
      onShiftSince: toInstant(startMs),
      visits: visits.map(({states}, place) =>
        book(
          states.findLast(({updatedAt}) => updatedAt <= at),
          place,
        ),
      ),
    };
    if (troubleIn(day, {nowMs, flexMin: 120})) {
      return nowMs;
    }
  }
}

test('agents who keep their appointments are not reported', () => {
  expect(ROUNDS.filter(round => firstAlarm(round)).length).toBe(0);
});

test('an agent who will be an hour late is nearly always reported before the visit’s grace ends', () => {
  const warnedInTime = ROUNDS.filter(round => {
    const dueMs = Date.parse(round.visits[2].states[0].start) - 60 * MINUTE_MS;
    const promise = {status: 'confirmed', start: toInstant(dueMs)};
    return (
      firstAlarm(round, (visit, place) =>
        place === 2 && !visit.checkIn ? {...visit, ...promise} : visit,
      ) <=
      dueMs + 15 * MINUTE_MS
    );
  });
  expect(warnedInTime.length / ROUNDS.length).toBeGreaterThan(0.9);
});
