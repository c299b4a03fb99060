import fc from 'fast-check';
import {isPingDue} from '@vereda/domain/tracking/fixes';
import {cutoffAfter, shiftSpan} from '@vereda/domain/tracking/shifts';
import {learnSpeed} from '@vereda/domain/tracking/speed';
import {traceTrail} from '@vereda/domain/tracking/trail';
import {at, kmNorth} from '../routes/sampleVisits';

const fix = (minute, km, changes = {}) => ({
  ...kmNorth(km),
  lng: -75,
  accuracyM: 10,
  at: new Date(Date.parse(at('08:00')) + minute * 60_000).toISOString(),
  ...changes,
});

/** One fix every two minutes, at these kilometres of a straight road. */
const along = (...kms) => kms.map((km, step) => fix(step * 2, km));

it.each([
  ['after 2 minutes on the spot', fix(2, 0), true],
  ['after 100 m', fix(0.5, 0.101), true],
  ['a second short of that', fix(119 / 60, 0), true],
  ['after 99 m and 105 seconds', fix(1.75, 0.099), false],
  ['when a vague fix wanders', fix(0.5, 0.3, {accuracyM: 600}), false],
])('knows whether a ping is due %s', (_, next, isDue) => {
  expect(isPingDue(fix(0, 0), next)).toBe(isDue);
});

describe('a shift', () => {
  const utc = time => new Date(time).toISOString();

  it.each([
    ['20:00', '2027-03-10T08:00-05:00', '2027-03-10T20:00-05:00'],
    ['20:00', '2027-03-10T20:00-05:00', '2027-03-11T00:00-05:00'],
    ['00:00', '2027-03-10T08:00-05:00', '2027-03-11T00:00-05:00'],
    ['04:00', '2027-03-13T18:00-05:00', '2027-03-14T04:00-04:00'],
  ])('with a cut-off of %s runs from %s to %s', (shiftCutoff, from, to) => {
    const hours = {timeZone: 'America/New_York', shiftCutoff};
    expect(cutoffAfter(utc(from), hours)).toBe(utc(to));
  });

  it('ends at “End day” or the cut-off, whichever is first', () => {
    const endOf = endedAt =>
      shiftSpan(
        {startedAt: at('08:00'), endedAt},
        {timeZone: 'UTC', shiftCutoff: '20:00'},
      ).to;
    expect([at('17:00'), at('22:00'), undefined].map(endOf)).toEqual(
      ['17:00', '20:00', '20:00'].map(at),
    );
  });
});

describe('a trail', () => {
  it('gains no distance while the agent stands still', () => {
    expect(traceTrail([along(0, 0.015, -0.01, 0.02, 0)]).distanceM).toBe(0);
  });

  it('is the same with any one wild fix in it, even the first', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({min: 0, max: 4}), {minLength: 4, maxLength: 30}),
        fc.nat(),
        (kms, choice) => {
          const fixes = along(...kms);
          const place = choice % (fixes.length + 1);
          const withWild = fixes.toSpliced(place, 0, fix(place * 2 - 1, 900));
          expect(traceTrail([withWild])).toEqual(traceTrail([fixes]));
        },
      ),
    );
  });

  it('follows a jump that lasts, and counts none of its length', () => {
    expect(traceTrail([along(0, 1, 2, 900, 901, 902)])).toMatchObject({
      segments: [{length: 3}, {length: 3}],
      jumps: 1,
      distanceM: 4000,
    });
  });

  it('counts travel across a gap, but not between shifts', () => {
    const [before, after] = [fix(0, 0), fix(60, 10)];
    expect(traceTrail([[before, after]]).distanceM).toBe(10_000);
    expect(traceTrail([[before], [after]]).distanceM).toBe(0);
  });
});

describe('an agent’s speed', () => {
  it('goes by where a trip ends, not by the bends on the way', () => {
    expect(traceTrail([along(0, 1, 2, 1)])).toMatchObject({
      tripM: 1000,
      tripMs: 6 * 60_000,
    });
  });

  it('counts a halt in traffic, but not a visit', () => {
    expect(traceTrail([along(0, 1, 1, 2)]).tripMs).toBe(6 * 60_000);
    expect(traceTrail([along(0, 1, 1, 1, 1, 1, 0)])).toMatchObject({
      tripM: 2000,
      tripMs: 4 * 60_000,
    });
  });

  it('starts at the default and nears a walker’s own pace', () => {
    expect(learnSpeed({tripM: 0, tripMs: 0})).toBe(15);
    expect(learnSpeed({tripM: 60_000, tripMs: 20 * 3_600_000})).toBe(3.3);
  });
});
