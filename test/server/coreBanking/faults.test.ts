import {MINUTE_MS} from '@vereda/domain/time/units';
import {qualify} from '@vereda/server/coreBanking/qualify';
import {startServer} from '@vereda/server/server';
import {startFineract} from '../../../dev/standIns/core/fineract';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';
import {startLender} from '../../support/lender';
import {FIELDS_WITH_PHOTOS, fieldWork, sweepAfter} from './support';

jest.setTimeout(10 * MINUTE_MS);

describe.each([
  ['an HTTP core', startHttpCore],
  ['Fineract', startFineract],
])('with %s and two servers', (_, startCore) => {
  let lender, secondServer, core, template, work, steps;

  beforeAll(async () => {
    // A worker that hangs keeps its slot, and one is left hanging at each step.
    lender = await startLender({settings: {jobConcurrency: 40}});
    secondServer = await startServer(
      {...lender.settings, port: 0},
      lender.ports,
    );
    core = await startCore({tls: lender.certificate});
    await lender.connectCore({...core.connection, timeoutSeconds: 120});
    template = await lender.publishForm({
      fields: FIELDS_WITH_PHOTOS,
      product: {coreProductCode: '1', autoApproveUpTo: '5000'},
    });
    work = fieldWork(lender, template);
    await work.settled(await work.submit({phone: ''}));
    steps = core.calls.map((call, index) => [index + 1, call]);
  });
  afterAll(async () => {
    await core.close();
    await secondServer.stop();
    await lender.stop();
  });

  const holdings = () =>
    [core.clients, core.accounts, core.documents].map(({length}) => length);

  async function growth(during) {
    const before = holdings();
    const outcome = await during();
    const [clients, accounts, documents] = holdings().map(
      (count, index) => count - before[index],
    );
    return {outcome, clients, accounts, documents};
  }

  const ONE_OF_EACH = {
    outcome: 'approved',
    clients: 1,
    accounts: 1,
    documents: 2,
  };
  const statusOf = async application =>
    (await work.settled(application)).status;

  async function expectOneOfEachAtEveryStep(fault, recover) {
    for (const [step, call] of steps) {
      const result = await growth(async () => {
        const happened = core.failAt(step, fault);
        const application = await work.submit({phone: ''});
        await happened;
        return recover(application);
      });
      expect({call, ...result}).toEqual({call, ...ONE_OF_EACH});
    }
  }

  async function untilError(application) {
    const failed = await work.settled(application);
    expect(failed.status).toBe('error');
    return failed;
  }

  test.each(['lostReply', '500', '500AfterWork'])(
    '%s at any step, then Retry pressed twice, leaves one of each',
    fault =>
      expectOneOfEachAtEveryStep(fault, async application => {
        const failed = await untilError(application);
        await Promise.all([work.retry(failed), work.retry(failed)]);
        return statusOf(application);
      }),
  );

  test.each(['lostReply', '500'])(
    '%s at any step, then a copy, leaves one of each',
    fault =>
      expectOneOfEachAtEveryStep(fault, async original => {
        const copy = await work.settled(
          await work.copy(await untilError(original)),
        );
        return copy.failure?.code === 'original_has_account'
          ? statusOf(original)
          : copy.status;
      }),
  );

  test('a worker that stops dead at any step is taken over, and adds nothing if it wakes', async () => {
    const applications = [];
    await expectOneOfEachAtEveryStep('hang', async application => {
      applications.push(application);
      await sweepAfter(lender, MINUTE_MS);
      return statusOf(application);
    });
    const before = holdings();

    core.dropConnections();
    await secondServer.stop();
    await lender.restartServer();
    secondServer = await startServer(
      {...lender.settings, port: 0},
      lender.ports,
    );

    expect(holdings()).toEqual(before);
    expect(new Set(await Promise.all(applications.map(statusOf)))).toEqual(
      new Set(['approved']),
    );
  });

  test('an original that reaches the core after its copy adds nothing', async () => {
    const result = await growth(async () => {
      core.failAt(/^POST \S*\/(applications|loans)$/, 'late');
      const original = await untilError(await work.submit());
      const outcome = await statusOf(await work.copy(original));
      await core.deliverLate();
      return outcome;
    });

    expect(result).toEqual(ONE_OF_EACH);
  });

  test('the same job on both servers at once calls the core only once', async () => {
    const callsBefore = core.calls.length;
    const result = await growth(async () => {
      const {id} = await work.submit({phone: ''});
      await Promise.all(
        [lender.server, secondServer].map(({services}) =>
          qualify(services, {applicationId: id}),
        ),
      );
      return statusOf({id});
    });

    expect(result).toEqual(ONE_OF_EACH);
    expect(core.calls.length - callsBefore).toBe(steps.length);
  });

  test('two agents who capture one ID number at once give one client', async () => {
    const colleague = fieldWork(
      lender,
      template,
      await lender.addUser('agent'),
    );

    const result = await growth(() =>
      Promise.all([
        work.submit({idNumber: 'ab-1.020.304'}).then(statusOf),
        colleague.submit({idNumber: 'AB 1020304'}).then(statusOf),
      ]),
    );

    expect(result).toMatchObject({
      outcome: ['approved', 'approved'],
      clients: 1,
      accounts: 2,
    });
  });

  test('relatives who share a phone give two clients', async () => {
    const result = await growth(() =>
      Promise.all(
        ['Rosa Cuéllar', 'Iván Cuéllar'].map(fullName =>
          work.submit({fullName, phone: '3150001122'}).then(statusOf),
        ),
      ),
    );

    expect(result).toMatchObject({
      outcome: ['approved', 'approved'],
      clients: 2,
    });
  });
});
