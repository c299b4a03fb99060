import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {fieldsOf} from '@vereda/domain/forms/fields';
import {FIELD_TYPES} from '@vereda/domain/records/formTemplate';
import {dayOf, timeOf} from '@vereda/domain/time/calendar';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@vereda/domain/time/units';
import accounts from '../../dev/accounts.json';
import {signInClient} from '../../dev/apiClient';
import {startBackend} from '../../dev/backend';
import {dropDatabase, siblingDatabaseUrl} from '../../dev/database';
import {runSample, seedHistory} from '../../dev/sample';
import {LOAN} from '../../dev/sample/products';
import {localTime} from '../../dev/sample/round';
import {firstVisitMs} from '../../dev/sample/today';
import {TOWN} from '../../dev/town';

const {timeZone} = TOWN;

test('the sample loan form uses every field type', () => {
  expect(new Set(fieldsOf(LOAN.template).map(({type}) => type))).toEqual(
    new Set(FIELD_TYPES),
  );
});

test('at any hour, the day’s visits fall within today and not before morning', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: DAY_MS}), sinceMs => {
      const nowMs = Date.UTC(2027, 2, 1) + sinceMs;
      const firstMs = firstVisitMs(nowMs);
      expect(timeOf(firstMs, timeZone) >= '08:00').toBe(true);
      expect(dayOf(firstMs + 3 * HOUR_MS, timeZone)).toBe(
        dayOf(nowMs, timeZone),
      );
    }),
  );
});

describe('the sample lender', () => {
  const databaseUrl = siblingDatabaseUrl(
    `vereda_test_${randomUUID().slice(0, 8)}`,
  );
  let backend;
  let daysOn = 0;

  const signIn = ({email, password}) => signInClient(backend, email, password);
  const rowsOf = table =>
    backend.server.services.db.selectFrom(table).selectAll().execute();
  const runOnce = async () => (await runSample(backend))();

  /** Opens the preview at this time, on a day later than any so far. */
  async function openAt(time) {
    const day = dayOf(Date.now() + ++daysOn * DAY_MS, timeZone);
    backend.controls.clockOffsetMs = localTime(day, time) - Date.now();
    await runOnce();
    return day;
  }

  beforeAll(async () => {
    backend = await startBackend({databaseUrl});
    await seedHistory(backend);
  });

  afterAll(async () => {
    await backend.stop();
    await dropDatabase(databaseUrl);
  });

  test('lets every test login in, with its role and team', async () => {
    for (const account of accounts) {
      const user = await signIn(account);
      const team = await user.find('team', user.teamId);
      expect([user.role, team?.name ?? null]).toEqual([
        account.role,
        account.team,
      ]);
    }
  });

  test('shows the first agent every outcome, with all its files on the server', async () => {
    await openAt('09:00');
    const applications = await (
      await signIn(accounts[0])
    ).download('application');
    expect(new Set(applications.map(({status}) => status))).toEqual(
      new Set(['draft', 'approved', 'declined', 'referred', 'error']),
    );
    const files = applications.flatMap(({attachments}) => attachments);
    expect(
      new Set(files.map(({kind, remoteKey}) => remoteKey && kind)),
    ).toEqual(new Set(['photo', 'signature']));
  });

  test.each(['00:20', '11:00', '23:40'])(
    'has five visits to make, and five agents on the road, at %s',
    async time => {
      const day = await openAt(time);
      const visits = await (await signIn(accounts[0])).download('appointment');
      expect(
        visits.filter(({start}) => dayOf(start, timeZone) === day),
      ).toHaveLength(5);

      const recent = (await rowsOf('pings')).filter(
        ({at}) => localTime(day, time) - Date.parse(at) < 15 * MINUTE_MS,
      );
      expect(new Set(recent.map(({agentId}) => agentId)).size).toBe(5);
    },
  );

  test('carries on after a restart, with nothing repeated and the core’s referrals kept', async () => {
    const day = await openAt('14:00');
    const count = async () => [
      (await rowsOf('appointments')).length,
      (await rowsOf('shifts')).length,
    ];
    const before = await count();

    await backend.stop();
    backend = await startBackend({databaseUrl});
    await runOnce();

    expect(dayOf(backend.ports.clock.now(), timeZone)).toBe(day);
    expect(await count()).toEqual(before);
    expect(
      backend.core.accounts.filter(({status}) => status === 'referred'),
    ).toHaveLength(2);
  });
});
