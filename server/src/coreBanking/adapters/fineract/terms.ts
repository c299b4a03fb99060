import {addDays} from '@vereda/domain/time/calendar';
import {z} from 'zod';
import {CoreError, type CoreApplication} from '../adapter';
import type {CoreReply} from '../transport';
import {decimalOf, textOf} from './answers';
import {
  EarlyDecision,
  FORMATS,
  fineractDay,
  hasCode,
  joinDateParts,
  refusalError,
  withId,
  type Fineract,
} from './api';

const MAX_CLOSED_DAYS = 14;
const MAX_NOTE_LENGTH = 500;
/** By Fineract's frequency type: days, weeks, months, years. */
const PERIODS_A_YEAR = [365, 52, 12, 1] as const;
/** Charges on a specified date, and weekly fees. */
const CHARGE_TIMES_WITH_DUE_DATE = [2, 11];

const monthDay = z.union([
  z.string().transform(iso => iso.replace(/^--/, '')),
  z.array(z.int()).length(2).transform(joinDateParts),
]);

const templateSchema = z.object({
  currency: z.object({code: z.string()}),
  charges: z
    .array(
      z.object({
        chargeId: z.int(),
        amount: z.number(),
        chargeTimeType: withId,
        feeOnMonthDay: monthDay.optional(),
        feeInterval: z.int().optional(),
      }),
    )
    .default([]),
});
type Template = z.infer<typeof templateSchema>;

const todaySchema = z.object({expectedDisbursementDate: fineractDay});

const loanTemplateSchema = templateSchema.extend({
  ...todaySchema.shape,
  numberOfRepayments: z.int(),
  repaymentEvery: z.int().min(1),
  repaymentFrequencyType: z.object({id: z.literal([0, 1, 2, 3])}),
  amortizationType: withId,
  interestType: withId,
  interestCalculationPeriodType: withId,
  transactionProcessingStrategyCode: z.string(),
  graceOnInterestCharged: z.int().optional(),
  isEqualAmortization: z.boolean().optional(),
  interestRatePerPeriod: z.number().optional(),
  isLoanProductLinkedToFloatingRate: z.boolean().optional(),
  interestRateDifferential: z.number().optional(),
  multiDisburseLoan: z.boolean().optional(),
  disallowExpectedDisbursements: z.boolean().optional(),
});
type LoanTemplate = z.infer<typeof loanTemplateSchema>;

/** Fineract's own today, which may lag: a loan template's disbursement date. */
export async function coreToday(fineract: Fineract, clientId: number) {
  const template = await fineract.get(todaySchema, '/loans/template', {
    templateType: 'individual',
    clientId: String(clientId),
  });
  return template.expectedDisbursementDate;
}

/** A disbursement day that moves on each time Fineract says the branch is shut. */
export function firstOpenDay(from: string) {
  let closedDays = 0;
  return {
    day: () => addDays(from, closedDays),
    movesAfter: (refusal: CoreReply) =>
      hasCode(refusal, /disbursement\.date\.on\.(holiday|non\.working\.day)/) &&
      ++closedDays <= MAX_CLOSED_DAYS,
  };
}

/** What loans and savings accounts share. Product fees apply only if sent. */
function commonTerms(
  application: CoreApplication,
  clientId: number,
  {currency, charges}: Template,
  dueDate: string,
) {
  if (currency.code !== application.currency) {
    throw new CoreError(
      'core_misconfigured',
      `The core product is in ${currency.code}, not ${application.currency}`,
    );
  }
  return {
    ...FORMATS,
    clientId,
    productId: Number(application.product.code),
    charges: charges.map(({chargeTimeType, ...charge}) =>
      CHARGE_TIMES_WITH_DUE_DATE.includes(chargeTimeType.id)
        ? {...charge, dueDate}
        : charge,
    ),
  };
}

function repaymentCount(application: CoreApplication, template: LoanTemplate) {
  const repayments = decimalOf(application, 'repayments');
  const months = decimalOf(application, 'termMonths');
  if (repayments || !months) {
    return Number(repayments ?? template.numberOfRepayments);
  }
  const aYear =
    PERIODS_A_YEAR[template.repaymentFrequencyType.id] /
    template.repaymentEvery;
  return Math.max(1, Math.round((Number(months) * aYear) / 12));
}

function loanBody(
  application: CoreApplication,
  clientId: number,
  template: LoanTemplate,
  expectedDisbursementDate: string,
) {
  const principal = decimalOf(application, 'amount');
  if (!principal) {
    throw new CoreError('core_rejected', 'No answer is mapped to "amount"');
  }
  const numberOfRepayments = repaymentCount(application, template);
  const note = [
    ...application.recommendation.reasons,
    textOf(application, 'purpose'),
  ].join('\n');
  const needsTranche =
    template.multiDisburseLoan && !template.disallowExpectedDisbursements;

  return {
    ...commonTerms(application, clientId, template, expectedDisbursementDate),
    loanType: 'individual',
    submittedOnDate: template.expectedDisbursementDate,
    submittedOnNote: note.trim().slice(0, MAX_NOTE_LENGTH) || undefined,
    expectedDisbursementDate,
    principal,
    numberOfRepayments,
    repaymentEvery: template.repaymentEvery,
    repaymentFrequencyType: template.repaymentFrequencyType.id,
    loanTermFrequency: numberOfRepayments * template.repaymentEvery,
    loanTermFrequencyType: template.repaymentFrequencyType.id,
    amortizationType: template.amortizationType.id,
    interestType: template.interestType.id,
    interestCalculationPeriodType: template.interestCalculationPeriodType.id,
    transactionProcessingStrategyCode:
      template.transactionProcessingStrategyCode,
    // Unlike the other grace terms, these two do not default to the product's.
    graceOnInterestCharged: template.graceOnInterestCharged,
    isEqualAmortization: template.isEqualAmortization,
    ...(template.isLoanProductLinkedToFloatingRate
      ? {
          isFloatingInterestRate: false,
          interestRateDifferential: template.interestRateDifferential,
        }
      : {interestRatePerPeriod: template.interestRatePerPeriod}),
    ...(needsTranche && {
      disbursementData: [{expectedDisbursementDate, principal}],
    }),
  };
}

/** A loan on the product's terms, as Fineract's own schedule preview accepts it. */
export async function loanTerms(
  fineract: Fineract,
  application: CoreApplication,
  clientId: number,
): Promise<object> {
  const template = await fineract.get(loanTemplateSchema, '/loans/template', {
    templateType: 'individual',
    clientId: String(clientId),
    productId: application.product.code,
  });
  const disbursement = firstOpenDay(template.expectedDisbursementDate);

  for (;;) {
    const json = loanBody(application, clientId, template, disbursement.day());
    const preview = await fineract.send({
      method: 'POST',
      path: '/loans',
      query: {command: 'calculateLoanSchedule'},
      json,
    });
    if (preview.ok) {
      return json;
    }
    if (hasCode(preview, /\.principal\..*(range|than\.min|than\.max)$/)) {
      throw new EarlyDecision('declined', 'amountOutsideLimits');
    }
    if (hasCode(preview, /\.numberOfRepayments\..*(range|min|max)$/)) {
      throw new EarlyDecision('declined', 'termOutsideLimits');
    }
    if (!disbursement.movesAfter(preview)) {
      throw refusalError(preview);
    }
  }
}

export async function savingsTerms(
  fineract: Fineract,
  application: CoreApplication,
  clientId: number,
): Promise<object> {
  const template = await fineract.get(
    templateSchema,
    '/savingsaccounts/template',
    {clientId: String(clientId), productId: application.product.code},
  );
  const today = await coreToday(fineract, clientId);
  return {
    ...commonTerms(application, clientId, template, today),
    monthDayFormat: 'MM-dd',
    submittedOnDate: today,
  };
}
