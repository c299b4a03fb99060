import {APPOINTMENT_STATUSES} from '@vereda/domain/records/appointment';
import {assessCheckIn} from '@vereda/domain/visits/checkIn';
import {overlapping} from '@vereda/domain/visits/overlap';
import {canStep, stepObstacle} from '@vereda/domain/visits/steps';
import {at, kmNorth, visit} from '../routes/sampleVisits';

describe('a visit’s steps', () => {
  const obstacleAt = (time, step) =>
    stepObstacle(visit(1, '10:00'), step, Date.parse(at(time)));

  it.each([
    ['scheduled', ['confirmed', 'checkedIn', 'noShow', 'cancelled']],
    ['confirmed', ['checkedIn', 'noShow', 'cancelled']],
    ['checkedIn', ['completed', 'noShow', 'cancelled']],
    ['completed', []],
    ['noShow', []],
    ['cancelled', []],
  ])('lead from %s to %j', (from, next) => {
    expect(APPOINTMENT_STATUSES.filter(to => canStep(from, to))).toEqual(next);
  });

  it('allow a no-show only from 15 minutes after the start', () => {
    expect(obstacleAt('10:05', {status: 'noShow'})).toBe('tooEarly');
    expect(obstacleAt('10:14', {status: 'noShow'})).toBe('tooEarly');
    expect(obstacleAt('10:15', {status: 'noShow'})).toBeUndefined();
  });

  it('need a reason to cancel, and a check-in to complete', () => {
    const cancel = cancelReason =>
      obstacleAt('09:00', {status: 'cancelled', cancelReason});
    expect([undefined, ' \n', 'Flood'].map(cancel)).toEqual([
      'needsReason',
      'needsReason',
      undefined,
    ]);
    expect(obstacleAt('11:00', {status: 'completed'})).toBe('wrongStatus');
  });
});

it('finds overlaps only among the same agent’s other open visits', () => {
  const [mine, crossing] = [visit(1, '10:00'), visit(2, '10:29')];
  const others = [
    visit(3, '10:30'),
    visit(4, '09:30'),
    visit(5, '10:00', 'cancelled'),
    {...visit(6, '10:00'), agentId: 'another'},
  ];
  expect(overlapping(mine, [mine, crossing, ...others])).toEqual([crossing]);
});

it.each([
  ['300 m away', kmNorth(0.3), []],
  ['301 m away', kmNorth(0.301), ['distant']],
  ['mocked', {mocked: true}, ['mocked']],
  ['vague and far', {...kmNorth(2), accuracyM: 900}, ['distant', 'imprecise']],
  ['40 minutes old', {at: at('09:20')}, ['noGps']],
])('flags a check-in whose fix is %s', (_, changes, flags) => {
  const fix = {...kmNorth(0), accuracyM: 10, at: at('10:00'), ...changes};
  expect(assessCheckIn(kmNorth(0), {at: at('10:00'), fix}).flags).toEqual(
    flags,
  );
});
