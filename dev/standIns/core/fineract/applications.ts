import {z} from 'zod';
import type {Call} from '../faultyServer';
import {clientWhere} from './clients';
import {
  ACTIVE,
  LOAN_LIMITS,
  LOAN_PRODUCTS,
  SAVINGS_PRODUCTS,
  type Ledger,
} from './ledger';
import {formats, readBody, refuse} from './protocol';

const day = z.iso.date();
const money = z.coerce.number().positive();

const common = {
  ...formats,
  clientId: z.int(),
  productId: z.int(),
  submittedOnDate: day,
  externalId: z.string().max(100).optional(),
  charges: z
    .array(
      z.strictObject({
        chargeId: z.int(),
        amount: money,
        dueDate: day.optional(),
        feeOnMonthDay: z
          .string()
          .regex(/^\d\d-\d\d$/)
          .optional(),
        feeInterval: z.int().optional(),
      }),
    )
    .optional(),
};

const savingsSchema = z.strictObject({
  ...common,
  monthDayFormat: z.literal('MM-dd'),
});

const loanSchema = z
  .strictObject({
    ...common,
    loanType: z.literal('individual'),
    expectedDisbursementDate: day,
    submittedOnNote: z.string().max(500).optional(),
    principal: money,
    numberOfRepayments: z.int(),
    repaymentEvery: z.int(),
    repaymentFrequencyType: z.int(),
    loanTermFrequency: z.int(),
    loanTermFrequencyType: z.int(),
    amortizationType: z.int(),
    interestType: z.int(),
    interestCalculationPeriodType: z.int(),
    transactionProcessingStrategyCode: z.string(),
    graceOnInterestCharged: z.int().optional(),
    isEqualAmortization: z.boolean().optional(),
    interestRatePerPeriod: z.number().optional(),
    isFloatingInterestRate: z.boolean().optional(),
    interestRateDifferential: z.number().optional(),
    disbursementData: z
      .array(z.strictObject({expectedDisbursementDate: day, principal: money}))
      .optional(),
  })
  .refine(
    loan =>
      loan.loanTermFrequency ===
        loan.numberOfRepayments * loan.repaymentEvery &&
      loan.loanTermFrequencyType === loan.repaymentFrequencyType,
    {path: ['loanTermFrequency']},
  );

export const productIn = <Product extends {id: number}>(
  products: Product[],
  id: unknown,
) =>
  products.find(product => product.id === Number(id)) ??
  refuse(404, 'error.msg.product.id.invalid');

const isOutside = (value: number, [min, max]: readonly [number, number]) =>
  value < min || value > max;

const isTaken = (ledger: Ledger, externalId?: string) =>
  externalId && ledger.accounts.some(a => a.externalId === externalId);

function activeClient(ledger: Ledger, clientId: number) {
  const client = clientWhere(ledger, ({id}) => id === clientId);
  return client.status === ACTIVE
    ? client
    : refuse(403, 'error.msg.client.not.active.exception');
}

export function checkDisbursementDay(ledger: Ledger, date: string) {
  const prefix = 'error.msg.loan.application.disbursement.date.on';
  if (new Date(date).getUTCDay() === 0) {
    refuse(403, `${prefix}.non.working.day`);
  }
  if (ledger.holidays.has(date)) {
    refuse(403, `${prefix}.holiday`);
  }
}

export function validLoan(ledger: Ledger, call: Call) {
  const loan = readBody('loan', loanSchema, call);
  const product = productIn(LOAN_PRODUCTS, loan.productId);
  const client = activeClient(ledger, loan.clientId);
  const floating = product.isLoanProductLinkedToFloatingRate;

  const invalid = {
    'principal.amount.is.not.within.min.max.range': isOutside(
      loan.principal,
      LOAN_LIMITS.principal,
    ),
    'numberOfRepayments.is.not.within.expected.range': isOutside(
      loan.numberOfRepayments,
      LOAN_LIMITS.repayments,
    ),
    'interestRatePerPeriod.is.invalid':
      floating === 'interestRatePerPeriod' in loan,
    'interestRateDifferential.is.invalid':
      floating !== 'interestRateDifferential' in loan,
    'disbursementData.is.invalid':
      product.multiDisburseLoan !== 'disbursementData' in loan,
  };
  const violated = {
    'with.externalId.already.used': isTaken(ledger, loan.externalId),
    'submittal.cannot.be.a.future.date': loan.submittedOnDate > ledger.today(),
    'submittal.cannot.be.before.client.activation.date':
      loan.submittedOnDate < client.activationDate,
    'submittal.cannot.be.after.expected.disbursement.date':
      loan.submittedOnDate > loan.expectedDisbursementDate,
  };
  for (const [code, broken] of Object.entries(invalid)) {
    if (broken) {
      refuse(400, `validation.msg.loan.${code}`);
    }
  }
  for (const [code, broken] of Object.entries(violated)) {
    if (broken) {
      refuse(403, `error.msg.loan.${code}`);
    }
  }
  checkDisbursementDay(ledger, loan.expectedDisbursementDate);
  return loan;
}

export function validSavings(ledger: Ledger, call: Call) {
  const savings = readBody('savingsaccount', savingsSchema, call);
  productIn(SAVINGS_PRODUCTS, savings.productId);
  const {activationDate} = activeClient(ledger, savings.clientId);
  const {submittedOnDate} = savings;
  if (submittedOnDate > ledger.today() || submittedOnDate < activationDate) {
    refuse(400, 'validation.msg.savingsaccount.submittedOnDate.is.invalid');
  }
  if (isTaken(ledger, savings.externalId)) {
    refuse(403, 'error.msg.savingsaccount.duplicate.externalId');
  }
  return savings;
}
