import {STOCK_REASONS} from '@vereda/domain/coreBanking/reasons';
import {DAY_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {createFineractAdapter} from '@vereda/server/coreBanking/adapters/fineract/index';
import {createCertificate, fetchTrusting} from '../../../dev/certificate';
import {startFineract} from '../../../dev/standIns/core/fineract';
import {
  copyOf,
  coreApplication,
  coreClient,
} from '../../../dev/checkCore/samples';
import {memoryJournal} from '../../../dev/standIns/core/memoryJournal';

const CREATE_LOAN = /^POST \S+\/loans$/;
const AUTO_APPROVED = {code: '1', type: 'loan', autoApproveUpTo: '1500.50'};

let tls, core, adapter, now;
const clock = {now: () => now};

function connect(changes = {}) {
  const settings = {...core.connection, ...changes};
  return createFineractAdapter(settings, settings.secret, {
    fetch: fetchTrusting(tls.cert),
    clock,
    journal: memoryJournal(),
  });
}

const submit = changes => adapter.submit(coreApplication(changes));
const expectFailure = (work, code) =>
  expect(work).rejects.toMatchObject({code});

function registerAtBranch(documentKey, changes = {}, documentTypeId = 2) {
  const id = core.ledger.nextId();
  core.clients.push({
    id,
    status: 300,
    displayName: 'QUISPE, Rosa',
    activationDate: '2020-01-06',
    ...changes,
  });
  core.ledger.identifiers.push({clientId: id, documentTypeId, documentKey});
  return id;
}

beforeAll(async () => {
  tls = await createCertificate();
});
beforeEach(async () => {
  now = Date.parse('2027-03-10T06:00:00Z');
  core = await startFineract({tls, clock});
  adapter = connect();
});
afterEach(() => core.close());

describe('capture', () => {
  test('a loan is opened on the product’s terms, with its fee and documents', async () => {
    const application = coreApplication();

    expect(await adapter.submit(application)).toEqual({
      status: 'referred',
      coreRef: core.accounts[0].accountNo,
      reasons: [STOCK_REASONS.awaitingOfficer],
    });
    expect(core.clients).toMatchObject([
      {displayName: 'Rosa Elena Quispe', mobileNo: '+573105550101'},
    ]);
    expect(core.ledger.identifiers).toMatchObject([
      {documentKey: application.client.idNumber},
    ]);
    expect(core.accounts).toMatchObject([
      {
        externalId: application.id,
        principal: 1500.5,
        numberOfRepayments: 12,
        charges: [{chargeId: 7, amount: 1.5}],
      },
    ]);
    expect(core.documents[1].bytes).toEqual(
      (await application.documents[1].read()).bytes,
    );
  });

  test('a savings account is opened and approved with its annual fee', async () => {
    const product = {code: '1', type: 'savings', autoApproveUpTo: '0'};

    expect((await submit({product, fields: {}})).status).toBe('approved');
    expect(core.accounts).toMatchObject([
      {kind: 'savings', charges: [{feeOnMonthDay: '01-15'}]},
    ]);
    expect(core.documents).toHaveLength(2);
  });

  test('six months of a fortnightly product are thirteen repayments', async () => {
    await submit({
      product: {code: '2', type: 'loan'},
      fields: {amount: '900', termMonths: '6'},
    });

    expect(core.accounts).toMatchObject([
      {numberOfRepayments: 13, loanTermFrequency: 26},
    ]);
  });

  test('a floating-rate product in tranches keeps its interest-free months', async () => {
    await submit({product: {code: '3', type: 'loan'}});

    expect(core.accounts).toMatchObject([
      {interestRateDifferential: 4, graceOnInterestCharged: 2},
    ]);
  });

  test('mapped names and a date of birth go on the client', async () => {
    await submit({
      fields: {
        amount: '900',
        firstName: 'Rosa',
        lastName: 'Quispe',
        dateOfBirth: '1984-02-29',
      },
    });

    expect(core.clients).toMatchObject([
      {displayName: 'Rosa Quispe', dateOfBirth: '1984-02-29'},
    ]);
  });

  test('a client whom the branch registered with dots in the ID number is reused', async () => {
    registerAtBranch('10.200.304', {displayName: 'Someone Else'});
    registerAtBranch('1020304', {displayName: 'Passport Holder'}, 1);
    const clientId = registerAtBranch('1.020.304');

    await submit({client: coreClient({idNumber: '1020304'})});

    expect(core.clients).toHaveLength(3);
    expect(core.accounts).toMatchObject([{clientId}]);
  });

  test('a mistyped ID number puts no loan on a stranger’s record', async () => {
    registerAtBranch('1020304', {displayName: 'Julio Mamani'});

    await expectFailure(
      submit({client: coreClient({idNumber: '1020304'})}),
      'core_rejected',
    );
    expect(core.accounts).toEqual([]);
  });

  test('a stranger is no match for sharing “de la” with the applicant', async () => {
    registerAtBranch('1020304', {displayName: 'Julio de la Torre'});
    const client = coreClient({
      idNumber: '1020304',
      fullName: 'Rosa de la Cruz',
    });

    await expectFailure(submit({client}), 'core_rejected');
    expect(core.accounts).toEqual([]);
  });

  test('a closed client is referred, with no account', async () => {
    registerAtBranch('1020304', {status: 600});

    expect(await submit({client: coreClient({idNumber: '1020304'})})).toEqual({
      status: 'referred',
      reasons: [STOCK_REASONS.clientNotActive],
    });
  });

  test('a core product in another currency books nothing', async () => {
    await expect(submit({currency: 'COP'})).rejects.toThrow('in USD, not COP');
    expect(core.accounts).toEqual([]);
  });
});

describe('dates', () => {
  test('a business date that lags is used as today', async () => {
    core.ledger.businessDate = '2027-03-08';

    expect((await submit({product: AUTO_APPROVED})).status).toBe('approved');
    expect(core.accounts[0].submittedOnDate).toBe('2027-03-08');
  });

  test('disbursement moves past a Sunday and a holiday', async () => {
    now += 4 * DAY_MS;
    core.ledger.holidays.add('2027-03-15');

    await submit();

    expect(core.accounts).toMatchObject([
      {submittedOnDate: '2027-03-14', expectedDisbursementDate: '2027-03-16'},
    ]);
  });

  test('an approval retried days later moves the expected disbursement too', async () => {
    const application = coreApplication({product: AUTO_APPROVED});
    core.failAt(/command=approve/, '500');
    await expectFailure(adapter.submit(application), 'core_unavailable');
    now += 4 * DAY_MS;

    expect((await adapter.submit(application)).status).toBe('approved');
    expect(core.accounts[0].expectedDisbursementDate).toBe('2027-03-15');
  });
});

describe('decisions', () => {
  test.each([
    ['1500.50', 'approve', 'approved', []],
    ['1500.51', 'approve', 'referred', [STOCK_REASONS.aboveCeiling]],
    ['900', 'refer', 'referred', ['A rule']],
    ['900', 'decline', 'declined', ['A rule']],
    ['99', 'approve', 'declined', [STOCK_REASONS.amountOutsideLimits]],
  ])(
    '%s with a recommendation to %s is %s',
    async (amount, outcome, status, reasons) => {
      const recommendation = {
        outcome,
        reasons: outcome === 'approve' ? [] : ['A rule'],
      };

      expect(
        await submit({
          product: AUTO_APPROVED,
          fields: {amount},
          recommendation,
        }),
      ).toMatchObject({status, reasons});
    },
  );

  test('a term outside the product’s limits is declined with no account', async () => {
    expect(await submit({fields: {amount: '900', termMonths: '72'}})).toEqual({
      status: 'declined',
      reasons: [STOCK_REASONS.termOutsideLimits],
    });
  });

  test.each([
    ['approve', undefined, 'approved', []],
    ['decline', 'No harvest this year', 'declined', ['No harvest this year']],
    ['decline', undefined, 'declined', [STOCK_REASONS.rejected]],
    ['withdraw', undefined, 'declined', [STOCK_REASONS.withdrawn]],
  ])(
    'an officer’s later %s, with the note %s, reads as %s',
    async (verdict, note, status, reasons) => {
      const application = coreApplication();
      await adapter.submit(application);

      core.decide(application.id, verdict, note);

      expect(await adapter.status(application)).toMatchObject({
        status,
        reasons,
      });
    },
  );

  test('a proxy’s 404 is not taken for a missing account', async () => {
    expect(await adapter.status(coreApplication())).toBeNull();

    core.failAt(1, {status: 404, body: '<h1>Not found</h1>'});
    await expectFailure(
      adapter.status(coreApplication()),
      'core_misconfigured',
    );
  });
});

describe('idempotency keys', () => {
  const COMMANDS = [
    'CREATE_CLIENT',
    'CREATE_CLIENTIDENTIFIER',
    'CREATE_LOAN',
    'APPROVE_LOAN',
  ];

  test.each(COMMANDS)(
    'a cached failure of %s does not block the retry',
    async name => {
      const application = coreApplication({product: AUTO_APPROVED});
      core.mishaps.set(name, 'exception');
      await expectFailure(adapter.submit(application), 'core_unavailable');

      expect((await adapter.submit(application)).status).toBe('approved');
    },
  );

  test('a key is given up only after it has been seen busy for ten minutes', async () => {
    const application = coreApplication();
    core.mishaps.set('CREATE_LOAN', 'crash');
    await expectFailure(adapter.submit(application), 'core_unavailable');
    now += DAY_MS;
    await expect(adapter.submit(application)).rejects.toThrow('425');

    now += 10 * MINUTE_MS;
    await adapter.submit(application);

    expect(core.accounts).toHaveLength(1);
  });

  test('an original that reaches Fineract after its copy books nothing', async () => {
    const original = coreApplication();
    core.failAt(CREATE_LOAN, 'late');
    await expectFailure(adapter.submit(original), 'core_unavailable');
    const copy = copyOf(original);

    await adapter.submit(copy);
    await core.deliverLate();

    expect(core.accounts).toMatchObject([
      {externalId: `${original.id}_${copy.id}`},
    ]);
  });

  test('an original that lands just before its copy is sent stops the copy', async () => {
    const original = coreApplication();
    core.failAt(CREATE_LOAN, 'late');
    await expectFailure(adapter.submit(original), 'core_unavailable');
    core.failAt(/calculateLoanSchedule/, {status: 200}).then(core.deliverLate);

    await expectFailure(
      adapter.submit(copyOf(original)),
      'original_has_account',
    );
    expect(core.accounts).toMatchObject([{externalId: original.id}]);
  });

  test('an original retried from a restored backup is stopped by the copy that the backup lacks, with the command log purged', async () => {
    const original = coreApplication();
    core.mishaps.set('CREATE_LOAN', 'exception');
    await expectFailure(adapter.submit(original), 'core_unavailable');
    await adapter.submit(copyOf(original));
    core.purgeCommands();

    await expectFailure(connect().submit(original), 'original_has_account');
    expect(core.accounts).toHaveLength(1);
  });

  test('a copy of a copy finds its account after a backup has lost the first original', async () => {
    const first = copyOf(coreApplication({product: AUTO_APPROVED}));
    const second = copyOf(first);
    core.failAt(/command=approve/, '500');
    await expectFailure(adapter.submit(second), 'core_unavailable');

    await connect().submit({...second, replaces: [first.id]});

    expect(core.accounts).toMatchObject([{status: 200}]);
  });

  test('a copy of a rejected loan gets an account of its own', async () => {
    const original = coreApplication();
    await adapter.submit(original);
    core.decide(original.id, 'decline');

    await adapter.submit(copyOf(original));

    expect(core.accounts.map(({status}) => status)).toEqual([500, 100]);
  });

  test('the extra copy that a slow upload leaves is deleted', async () => {
    const application = coreApplication();
    const [first, second] = application.documents;
    core.failAt(/^POST .*documents/, 'late');
    await expectFailure(adapter.submit(application), 'core_unavailable');
    const read = () => core.deliverLate().then(second.read);

    await adapter.submit({
      ...application,
      documents: [first, {...second, read}],
    });

    expect(core.calls).toContainEqual(expect.stringMatching(/^DELETE/));
    expect(core.documents.map(({name}) => name)).toEqual([first.id, second.id]);
  });

  test.each(COMMANDS)(
    '%s under maker-checker is queued once, and finished when the checker agrees',
    async name => {
      const application = coreApplication({product: AUTO_APPROVED});
      core.ledger.checked.add(name);

      await adapter.submit(application);
      now += DAY_MS;
      expect(await adapter.submit(application)).toMatchObject({
        status: 'referred',
        reasons: [STOCK_REASONS.awaitingChecker],
      });
      expect(core.checker.held()).toHaveLength(1);
      core.checker.approveAll();

      expect((await adapter.submit(application)).status).toBe('approved');
    },
  );

  test('a held loan whose reply was lost counts as open, and a checker may turn it down', async () => {
    const application = coreApplication();
    core.ledger.checked.add('CREATE_LOAN');
    core.failAt(CREATE_LOAN, 'lostReply');
    await expectFailure(adapter.submit(application), 'core_unavailable');

    expect((await adapter.status(application)).status).toBe('referred');
    expect((await adapter.submit(application)).status).toBe('referred');
    expect(core.checker.held()).toHaveLength(1);
    core.checker.rejectAll();

    expect((await adapter.submit(application)).status).toBe('declined');
  });

  test('a held copy stops its original, also for a server restored from a backup', async () => {
    const original = coreApplication();
    core.ledger.checked.add('CREATE_LOAN');

    await adapter.submit(copyOf(original));

    await expectFailure(connect().submit(original), 'original_has_account');
    await expectFailure(connect().status(original), 'original_has_account');
    expect(core.checker.held()).toHaveLength(1);
  });
});

describe('the connection test', () => {
  test('lists loan and savings products', async () => {
    expect(await adapter.products()).toEqual(
      expect.arrayContaining([
        {code: '1', name: 'Microenterprise loan', type: 'loan'},
        {code: '1', name: 'Everyday savings', type: 'savings'},
      ]),
    );
  });

  test.each([
    [{secret: 'wrong'}, 'GET /offices: 401'],
    [{tenant: 'other'}, 'GET /offices: 400'],
    [{officeId: 9}, 'Fineract has no office 9'],
    [{idType: 'Cédula'}, 'It has: Passport, Id, Drivers License'],
  ])('names what is wrong with %j', async (changes, message) => {
    await expect(connect(changes).products()).rejects.toThrow(message);
  });
});
