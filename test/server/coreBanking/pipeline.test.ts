import {randomUUID} from 'node:crypto';
import {
  listFailures,
  retryFailures,
  saveConnection,
} from '@vereda/domain/coreBanking/wire';
import {HOUR_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {qualify} from '@vereda/server/coreBanking/qualify';
import {startFineract} from '../../../dev/standIns/core/fineract';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';
import {eventually} from '../../support/eventually';
import {startLender} from '../../support/lender';
import {
  AMOUNT_FIELD,
  aJpeg,
  anApplicant,
  anApplication,
  attach,
} from '../../support/records';
import {FIELDS_WITH_PHOTOS, fieldWork, sweepAfter} from './support';

let lender, core, connection, template, work, otherCore;

beforeEach(async () => {
  lender = await startLender();
  core = lender.core;
  connection = await lender.connectCore();
  template = await lender.publishForm({fields: FIELDS_WITH_PHOTOS});
  work = fieldWork(lender, template);
});
afterEach(async () => {
  await otherCore?.close();
  otherCore = undefined;
  await lender.stop();
});

const failures = () => lender.admin.call(listFailures, {});
const follow = ({id}) => lender.runJob('qualify', {applicationId: id});

async function failed(fault = '500') {
  core.failAt(/^POST/, fault);
  return work.settled(await work.submit());
}

async function moveProductTo(start) {
  otherCore = await start({tls: lender.certificate});
  const added = await lender.connectCore(otherCore.connection);
  await work.moveProduct(added);
  return added;
}

describe('a submission', () => {
  test('reaches the agent as a decision, with every step on its timeline', async () => {
    const decided = await lender.untilStatus(await work.submit(), 'approved');

    expect(decided.coreRef).toBe(core.accounts[0].coreRef);
    expect(decided.timeline.map(({step}) => step).slice(2)).toEqual([
      'submitted',
      'attachmentsReceived',
      'qualifying',
      'clientReady',
      'accountCreated',
      'documentsSent',
      'approved',
    ]);
  });

  test('carries mapped answers and the rules’ recommendation, and nothing hidden or unmapped', async () => {
    const form = await lender.publishForm({
      fields: [
        AMOUNT_FIELD,
        {
          key: 'other',
          label: 'Other income',
          type: 'select',
          options: ['yes', 'no'],
        },
        {
          key: 'extra',
          label: 'How much',
          type: 'currency',
          coreField: 'otherIncome',
          showIf: {key: 'other', equals: 'yes'},
        },
        {key: 'crop', label: 'Crop', type: 'text', coreField: 'purpose'},
      ],
      rules: [
        {
          when: {key: 'other', equals: 'no'},
          outcome: 'refer',
          reason: 'One income',
        },
      ],
    });
    const answers = {amount: '2500', other: 'no', extra: '900', crop: 'Coffee'};

    const decided = await work.settled(await lender.submit(form, {answers}));

    expect(core.accounts[0].received.fields).toEqual({
      amount: '2500',
      purpose: 'Coffee',
    });
    expect(decided).toMatchObject({
      status: 'referred',
      decisionReasons: ['One income'],
    });
  });

  test('never has more with the core at once than the connection allows', async () => {
    const body = {...connection, concurrency: 2, timeoutSeconds: 120};
    await lender.admin.call(saveConnection, {params: connection, body});
    const hung = [core.failAt(1, 'hang'), core.failAt(2, 'hang')];
    const sent = [];
    for (let count = 0; count < 7; count++) {
      sent.push(await lender.submit(template));
    }
    await Promise.all(hung);
    await Promise.all(sent.map(follow));
    expect(core.calls).toHaveLength(2);

    core.dropConnections();

    const ends = await Promise.all(sent.map(work.settled));
    expect(ends.filter(({status}) => status === 'approved')).toHaveLength(5);
  });

  test('keeps going to the first core when a second is connected', async () => {
    await lender.connectCore({...core.connection, secret: 'wrong'});

    expect((await work.settled(await work.submit())).status).toBe('approved');
  });

  test('gets nothing more from a worker whose lease has gone to another', async () => {
    const {id} = await failed();
    const {services} = lender.server;
    await services.db
      .updateTable('applications')
      .set({status: 'submitted'})
      .execute();
    async function fetch(url, init) {
      await services.db
        .updateTable('coreCases')
        .set({lease: randomUUID()})
        .execute();
      return lender.fetch(url, init);
    }

    await qualify({...services, fetch}, {applicationId: id});

    expect([core.accounts.length, core.documents.length]).toEqual([1, 0]);
    expect((await work.stored({id})).status).toBe('qualifying');
  });

  test('whose files never come is sent nowhere, but adopts an account that the core has', async () => {
    const {agent} = lender;
    const applicant = await agent.save('applicant', anApplicant(agent));
    const application = anApplication(agent, applicant, template);
    attach(application, 'front', aJpeg());
    await agent.save('application', application);
    await sweepAfter(lender, HOUR_MS);
    await eventually(() => core.calls.length > 0);
    expect((await work.stored(application)).status).toBe('submitted');

    core.remember({
      applicationId: application.id,
      coreRef: 'CB-7',
      status: 'approved',
      reasons: [],
    });
    await sweepAfter(lender, HOUR_MS);

    expect(await work.settled(application)).toMatchObject({
      status: 'approved',
      coreRef: 'CB-7',
    });
    expect(core.calls.filter(call => !call.startsWith('GET'))).toEqual([]);
  });
});

describe('a failure', () => {
  test('tells the agent its kind and the administrator what the core said', async () => {
    const application = await failed();

    expect(application.failure.code).toBe('core_unavailable');
    expect(await failures()).toMatchObject({
      total: 1,
      failures: [
        {
          applicationId: application.id,
          detail:
            'POST /applications: 500 internal: The ledger is not available.',
        },
      ],
    });
  });

  test('with no connection for the product is an error, never a decision', async () => {
    await lender.connectCore();

    const application = await work.settled(
      await lender.submit(await lender.publishForm()),
    );

    expect(application).toMatchObject({
      status: 'error',
      failure: {code: 'core_not_connected'},
    });
    expect(core.calls).toEqual([]);
  });

  test('with the highest attempt there is holds up no retry', async () => {
    core.failAt(/^POST/, '500');
    const applicant = await lender.agent.save(
      'applicant',
      anApplicant(lender.agent),
    );
    const application = await work.sendFor(applicant, {attempt: 2 ** 31 - 1});
    await work.settled(application);

    expect(await lender.admin.call(retryFailures, {})).toEqual({retried: 1});
    expect((await work.settled(application)).status).toBe('approved');
  });

  test('is sent again by "Retry all failed", unless a copy replaces it', async () => {
    const [first, second, replaced] = [
      await failed(),
      await failed(),
      await failed(),
    ];
    await work.settled(await work.copy(replaced));

    expect(await lender.admin.call(retryFailures, {})).toEqual({retried: 2});

    await Promise.all([first, second].map(work.settled));
    expect(core.accounts).toHaveLength(3);
    expect((await failures()).total).toBe(0);
  });
});

describe('a copy', () => {
  test('waits for the core to confirm that its original has no account', async () => {
    const original = await failed();
    core.failAt(/^GET/, {status: 404, body: '<h1>Not found</h1>'});

    const copy = await work.settled(await work.copy(original));

    expect(copy.status).toBe('error');
    expect(core.accounts).toEqual([]);
  });

  test('of a copy is stopped by an account of the first original, even in another core', async () => {
    const original = await failed('lostReply');
    core.failAt(/^GET/, '500');
    const copy = await work.settled(await work.copy(original));
    await moveProductTo(startHttpCore);

    const second = await work.settled(await work.copy(copy));

    expect(second.failure.code).toBe('original_has_account');
    expect((await work.settled(original)).status).toBe('approved');
    expect(otherCore.accounts).toEqual([]);
  });

  test('of a copy that stayed a draft still ends the first original’s Retry', async () => {
    const original = await failed();
    const draft = await work.sendFor(
      {id: original.applicantId},
      {status: 'draft', replaces: original.id},
    );
    await work.settled(await work.copy(draft));

    expect(await work.retry(original)).toMatchObject([{status: 409}]);
    expect(core.accounts).toHaveLength(1);
  });

  test('of a copy that stayed a draft leaves no room for another of the first original', async () => {
    const original = await failed();
    const draft = await work.sendFor(
      {id: original.applicantId},
      {status: 'draft', replaces: original.id},
    );
    await work.settled(await work.copy(draft));
    await moveProductTo(startHttpCore);

    const second = await work.copy(original).then(work.settled, error => error);

    expect(otherCore.accounts).toEqual([]);
    expect(second.code).toBe('already_replaced');
  });

  test('at the end of a line of drafts keeps each of them from being submitted', async () => {
    const {agent} = lender;
    const applicant = await agent.save('applicant', anApplicant(agent));
    const first = await work.sendFor(applicant, {status: 'draft'});
    const second = await work.sendFor(applicant, {
      status: 'draft',
      replaces: first.id,
    });
    await work.copy(second);

    for (const draft of [first, second]) {
      expect(
        await agent.send('application', [{...draft, status: 'queued'}]),
      ).toMatchObject([{code: 'already_replaced'}]);
    }
  });

  test('of a declined application, or of one that the server never took, goes through', async () => {
    core.setMode('decline');
    const declined = await work.settled(await work.submit());
    core.setMode('approve');

    for (const original of [declined, {...declined, id: randomUUID()}]) {
      expect((await work.settled(await work.copy(original))).status).toBe(
        'approved',
      );
    }
  });
});

describe('a referral', () => {
  test('outlasts a core that is down, and is followed to its end', async () => {
    core.setMode('refer');
    const referred = await work.settled(await work.submit());
    core.setMode('500');
    await follow(referred);
    expect(await work.stored(referred)).toEqual(referred);
    expect((await failures()).stalled).toMatchObject({count: 1});

    core.setMode('refer');
    core.decide(referred.id, 'approve');
    await sweepAfter(lender, MINUTE_MS);

    expect((await lender.untilStatus(referred, 'approved')).coreRef).toBe(
      referred.coreRef,
    );
    expect((await failures()).stalled).toBeUndefined();
  });

  test('of an erased applicant keeps its outcome for metrics, and nothing else', async () => {
    core.setMode('refer');
    const referred = await work.settled(await work.submit());
    const {write, subjects} = lender.server.services;
    await write(async tx => {
      for (const subject of subjects) {
        await subject.eraseApplicants?.(tx, [referred.applicantId]);
      }
    });

    core.decide(referred.id, 'approve');
    await follow(referred);

    expect(await work.stored(referred)).toMatchObject({
      status: 'approved',
      coreRef: undefined,
      decisionReasons: [],
    });
  });

  test('held by Fineract’s maker-checker keeps its connection from another tenant', async () => {
    const params = await moveProductTo(startFineract);
    otherCore.ledger.checked.add('CREATE_LOAN');
    await work.settled(await work.submit());

    const body = {...otherCore.connection, tenant: 'other'};
    await expect(
      lender.admin.call(saveConnection, {params, body}),
    ).rejects.toMatchObject({code: 'core_still_answers'});
  });

  test('held by Fineract’s maker-checker gets its account and documents once the checker agrees', async () => {
    await moveProductTo(startFineract);
    otherCore.ledger.checked.add('CREATE_LOAN');
    const held = await work.settled(await work.submit());
    expect(held).toMatchObject({status: 'referred', coreRef: undefined});
    await follow(held);

    otherCore.checker.approveAll();
    await sweepAfter(lender, MINUTE_MS);
    await eventually(async () => (await work.stored(held)).coreRef);
    otherCore.decide(held.id, 'decline', 'No harvest');
    await sweepAfter(lender, MINUTE_MS);

    expect(
      (await lender.untilStatus(held, 'declined')).decisionReasons,
    ).toEqual(['No harvest']);
    expect([otherCore.accounts.length, otherCore.documents.length]).toEqual([
      1, 2,
    ]);
  });
});
