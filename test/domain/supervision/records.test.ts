import {ageingCases} from '@vereda/domain/supervision/insights/ageing';
import {
  doubtfulCheckIns,
  sharedIdNumbers,
} from '@vereda/domain/supervision/insights/doubts';
import {at, ms} from './builders';

const happening = changes => ({
  id: 'first',
  agentId: 'ana',
  at: at('09:00'),
  notedAt: null,
  ...changes,
});

test.each([
  [['distant'], 'distantCheckIn'],
  [['mocked'], 'mockedCheckIn'],
  [['distant', 'mocked', 'imprecise'], 'mockedCheckIn'],
  [['distant', 'imprecise'], undefined],
  [['noGps'], undefined],
])('a check-in flagged %j raises %s', (flags, kind) => {
  const [insight] = doubtfulCheckIns([happening({flags, distanceM: 900})]);
  expect(insight?.kind).toBe(kind);
});

test('only a note written after a check-in deals with it', () => {
  const notedAt = time =>
    doubtfulCheckIns([happening({flags: ['mocked'], notedAt: at(time)})]);
  expect(notedAt('08:00')).toHaveLength(1);
  expect(notedAt('09:30')).toEqual([]);
});

test('an ID number under two agents is raised once, naming only the team’s own', () => {
  const captures = [
    happening({
      id: 'second',
      person: 'rosa',
      agentId: 'beto',
      otherAgentId: 'ana',
      at: at('11:00'),
    }),
    happening({person: 'rosa', otherAgentId: 'beto'}),
    happening({id: 'third', person: 'luis', otherAgentId: 'stranger'}),
  ];
  expect(sharedIdNumbers(captures, ['ana', 'beto'])).toMatchObject([
    {applicationId: 'second', otherAgentId: 'ana'},
    {applicationId: 'third', otherAgentId: undefined},
  ]);
});

test('errors age in an hour and referrals in three days, each kind as one item', () => {
  const cases = [
    happening({status: 'error', at: at('09:30')}),
    happening({status: 'error', at: at('08:30')}),
    happening({status: 'error', at: at('07:00'), id: 'oldest'}),
    happening({status: 'referred', at: at('09:00', '2027-03-08')}),
    happening({
      status: 'referred',
      at: at('09:00', '2027-03-07'),
      id: 'waiting',
    }),
  ];
  expect(ageingCases(cases, ms('10:00'))).toMatchObject([
    {kind: 'ageingErrors', count: 2, applicationId: 'oldest'},
    {kind: 'ageingReferrals', count: 1, applicationId: 'waiting'},
  ]);
});

test('a note quiets a referral for three days, and then it comes back', () => {
  const notedOn = day =>
    ageingCases(
      [
        happening({
          status: 'referred',
          at: at('09:00', '2027-03-01'),
          notedAt: at('09:00', day),
        }),
      ],
      ms('10:00'),
    );
  expect(notedOn('2027-03-08')).toEqual([]);
  expect(notedOn('2027-03-07')).toHaveLength(1);
});
