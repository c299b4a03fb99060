import {
  listFailures,
  removeConnection,
  saveConnection,
} from '@vereda/domain/coreBanking/wire';
import {DAY_MS} from '@vereda/domain/time/units';
import {finishRestore} from '@vereda/server/commands/restore';
import {retryAllFailed} from '@vereda/server/coreBanking/failures';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';
import {dump, restore} from '../../support/backup';
import {startLender} from '../../support/lender';
import {FIELDS_WITH_PHOTOS, fieldWork} from './support';

let lender, first, second, toFirst, toSecond, work;

beforeEach(async () => {
  lender = await startLender();
  first = lender.core;
  second = await startHttpCore({tls: lender.certificate});
  toFirst = await lender.connectCore();
  work = fieldWork(
    lender,
    await lender.publishForm({fields: FIELDS_WITH_PHOTOS}),
  );
  toSecond = await lender.connectCore(second.connection);
});
afterEach(async () => {
  await second.close();
  await lender.stop();
});

const booked = () => [first.accounts.length, second.accounts.length];

async function failed(fault, call = /^POST/) {
  first.failAt(call, fault);
  return work.settled(await work.submit());
}

async function retried(application) {
  await work.retry(await work.stored(application));
  return (await work.settled(application)).status;
}

describe('when a product moves to another core', () => {
  test.each([
    ['was refused follows it at once', {status: 404}, [0, 1]],
    ['the first core booked is finished there', 'lostReply', [1, 0]],
  ])('an application that %s', async (_, fault, accounts) => {
    const application = await failed(fault);
    await work.moveProduct(toSecond);

    expect(await retried(application)).toBe('approved');
    expect(booked()).toEqual(accounts);
  });

  test('a request that may still reach the first holds back its application and any copy', async () => {
    const original = await failed('late');
    first.failAt(/^POST/, {status: 401});
    await retried(original);
    await work.moveProduct(toSecond);

    expect(await retried(original)).toBe('error');
    const copy = await work.settled(await work.copy(original));
    await first.deliverLate();
    await retried(copy);

    expect((await work.settled(original)).status).toBe('approved');
    expect(booked()).toEqual([1, 0]);
  });

  test('an application leaves a core that is gone after a day, once its successor answers for it', async () => {
    const detail = async () =>
      (await lender.admin.call(listFailures, {})).failures[0].detail;
    first.setMode('500');
    const application = await work.settled(await work.submit());
    await work.moveProduct(toSecond);
    await retried(application);
    expect(await detail()).toMatch(/^Head office core: GET/);

    await lender.admin.call(saveConnection, {
      params: toFirst,
      body: second.connection,
    });
    await retried(application);
    expect(await detail()).toContain('Retry in 24 h');
    lender.controls.clockOffsetMs += DAY_MS;

    expect(await retried(application)).toBe('approved');
    expect(booked()).toEqual([0, 1]);
    await lender.admin.call(removeConnection, {params: toFirst});
  });
});

test.each([
  ['a lost reply', 'lostReply', /^POST/],
  ['a refused document', {status: 422}, /^PUT/],
])(
  'a connection is not pointed at another core while %s hides a loan in the first',
  async (_, fault, call) => {
    const application = await failed(fault, call);
    const pointAtSecond = () =>
      lender.admin.call(saveConnection, {
        params: toFirst,
        body: second.connection,
      });

    await expect(pointAtSecond()).rejects.toMatchObject({
      code: 'core_still_answers',
    });
    expect(await retried(application)).toBe('approved');
    await pointAtSecond();
    expect(booked()).toEqual([1, 0]);
  },
);

test('after a restore, what another core booked since the backup is not booked again', async () => {
  const [moved, copied] = [
    await failed({status: 404}),
    await failed({status: 404}),
  ];
  const backup = await dump(lender.databaseUrl);
  await work.moveProduct(toSecond);
  await retried(moved);
  await work.settled(await work.copy(copied));

  await lender.restartServer(() => restore(lender.databaseUrl, backup));
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});
  await finishRestore.run(lender.settings, lender.ports, ['--no-receipts']);
  await retryAllFailed(lender.server.services, lender.admin);

  expect((await work.settled(moved)).coreRef).toBe(second.accounts[0].coreRef);
  expect((await work.settled(copied)).failure?.code).toBe(
    'original_has_account',
  );
  expect(booked()).toEqual([0, 2]);
});
