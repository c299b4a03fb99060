import {z} from 'zod';
import type {Call} from '../faultyServer';
import {
  checkDisbursementDay,
  productIn,
  validLoan,
  validSavings,
} from './applications';
import type {Commands} from './commands';
import {
  APPROVED,
  LOAN_PRODUCTS,
  PENDING,
  REJECTED,
  SAVINGS_PRODUCTS,
  type Account,
  type Ledger,
} from './ledger';
import {dateParts, formats, ok, readBody, refuse, type Route} from './protocol';

export const API_USER = 'vereda';

const KINDS = {
  loans: {
    path: 'loans',
    entity: 'LOAN',
    products: LOAN_PRODUCTS,
    valid: validLoan,
    absent: 'error.msg.loan.external.id.invalid',
  },
  savings: {
    path: 'savingsaccounts',
    entity: 'SAVINGSACCOUNT',
    products: SAVINGS_PRODUCTS,
    valid: validSavings,
    absent: 'error.msg.saving.account.id.invalid',
  },
};

const noted = {...formats, note: z.string().max(1000).optional()};
const approvalSchema = z.strictObject({
  ...noted,
  approvedOnDate: z.iso.date(),
  expectedDisbursementDate: z.iso.date().optional(),
});
const rejectionSchema = z.strictObject({
  ...noted,
  rejectedOnDate: z.iso.date(),
});

export function settle(
  account: Account,
  status: number,
  username: string,
  note?: string,
) {
  account.status = status;
  account.rejectedByUsername = status === REJECTED ? username : undefined;
  if (note) {
    account.notes.unshift({note, createdByUsername: username});
  }
  return {resourceId: account.id};
}

export function accountRoutes(
  kind: Account['kind'],
  ledger: Ledger,
  commands: Commands,
): Route[] {
  const {path, entity, products, valid, absent} = KINDS[kind];

  const accountWhere = (is: (account: Account) => boolean) =>
    ledger.accounts.find(account => account.kind === kind && is(account)) ??
    refuse(404, absent);
  const numbered = (id: string) => accountWhere(a => a.id === Number(id));

  function create(call: Call) {
    const body = valid(ledger, call);
    const id = ledger.nextId();
    const accountNo = String(id).padStart(9, '0');
    ledger.accounts.push({
      ...body,
      id,
      kind,
      accountNo,
      status: PENDING,
      notes: [],
    });
    return {resourceId: id};
  }

  function checkDecision(account: Account, date: string) {
    if (account.status !== PENDING) {
      refuse(
        400,
        'error.msg.loan.approve.account.is.not.submitted.and.pending.state',
      );
    }
    if (date > ledger.today() || date < account.submittedOnDate) {
      refuse(403, 'error.msg.loan.approval.date.is.invalid');
    }
  }

  function approve(call: Call, account: Account) {
    const body = readBody('loan', approvalSchema, call);
    checkDecision(account, body.approvedOnDate);
    const expected =
      body.expectedDisbursementDate ?? account.expectedDisbursementDate;
    if (expected) {
      if (kind === 'savings') {
        refuse(400, 'error.msg.parameter.unsupported');
      }
      if (expected < body.approvedOnDate) {
        refuse(
          403,
          'error.msg.loan.expecteddisbursal.should.be.on.or.after.approval.date',
        );
      }
      checkDisbursementDay(ledger, expected);
      account.expectedDisbursementDate = expected;
    }
    return settle(account, APPROVED, API_USER, body.note);
  }

  function reject(call: Call, account: Account) {
    const {rejectedOnDate, note} = readBody('loan', rejectionSchema, call);
    checkDecision(account, rejectedOnDate);
    return settle(account, REJECTED, API_USER, note);
  }

  function template({url: {searchParams: query}}: Call) {
    const productId = query.get('productId');
    const dated = kind === 'loans' && query.has('clientId');
    return ok({
      ...(productId && {
        ...productIn<{id: number}>(products, productId),
        currency: {code: ledger.currency},
      }),
      ...(dated && {expectedDisbursementDate: dateParts(ledger.today())}),
    });
  }

  function show(account: Account) {
    const {id, accountNo, clientId, principal, rejectedByUsername} = account;
    return ok({
      id,
      accountNo,
      clientId,
      principal,
      externalId: account.externalId,
      status: {id: account.status},
      timeline: {
        expectedDisbursementDate: dateParts(account.expectedDisbursementDate),
        rejectedByUsername,
      },
    });
  }

  function submit(call: Call) {
    if (call.url.searchParams.get('command') === 'calculateLoanSchedule') {
      valid(ledger, call);
      return ok({periods: []});
    }
    return commands.run(`CREATE_${entity}`, call, () => create(call));
  }

  function transition(call: Call, id: string) {
    switch (call.url.searchParams.get('command')) {
      case 'approve':
        return commands.run(`APPROVE_${entity}`, call, () =>
          approve(call, numbered(id)),
        );
      case 'reject':
        return commands.run(`REJECT_${entity}`, call, () =>
          reject(call, numbered(id)),
        );
      default:
        return refuse(400, 'error.msg.query.parameter.value.unsupported');
    }
  }

  return [
    [new RegExp(`^GET /${path}/template$`), template],
    [new RegExp(`^GET /${path}/(\\d+)$`), (_, id) => show(numbered(id))],
    [new RegExp(`^POST /${path}$`), submit],
    [new RegExp(`^POST /${path}/(\\d+)$`), transition],
    [
      new RegExp(`^GET /${path}/external-id/([\\w-]+)$`),
      (_, id) => show(accountWhere(({externalId}) => externalId === id)),
    ],
    [
      new RegExp(`^GET /${kind}/(\\d+)/notes$`),
      (_, id) => ok(numbered(id).notes),
    ],
  ];
}
