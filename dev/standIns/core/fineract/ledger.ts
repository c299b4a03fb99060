import {dayOf} from '@vereda/domain/time/calendar';

export const PENDING = 100;
export const APPROVED = 200;
export const ACTIVE = 300;
export const REJECTED = 500;

export interface Client {
  id: number;
  status: number;
  displayName: string;
  activationDate: string;
  externalId?: string;
  mobileNo?: string;
  dateOfBirth?: string;
}

export interface Account {
  id: number;
  kind: 'loans' | 'savings';
  accountNo: string;
  clientId: number;
  status: number;
  submittedOnDate: string;
  externalId?: string;
  principal?: number;
  expectedDisbursementDate?: string;
  rejectedByUsername?: string;
  /** Newest first. */
  notes: {note: string; createdByUsername: string}[];
}

const MONTHLY_LOAN = {
  principal: 1000,
  numberOfRepayments: 12,
  repaymentEvery: 1,
  repaymentFrequencyType: {id: 2},
  amortizationType: {id: 1},
  interestType: {id: 0},
  interestCalculationPeriodType: {id: 1},
  interestRatePerPeriod: 2.5,
  transactionProcessingStrategyCode: 'mifos-standard-strategy',
  isLoanProductLinkedToFloatingRate: false,
  multiDisburseLoan: false,
  charges: [{chargeId: 7, amount: 1.5, chargeTimeType: {id: 1}}],
};

export const LOAN_LIMITS = {
  principal: [100, 50_000],
  repayments: [3, 60],
} as const;

export const LOAN_PRODUCTS = [
  {id: 1, name: 'Microenterprise loan', ...MONTHLY_LOAN},
  {
    id: 2,
    name: 'Market stall loan',
    ...MONTHLY_LOAN,
    repaymentEvery: 2,
    repaymentFrequencyType: {id: 1},
  },
  {
    id: 3,
    name: 'Harvest loan',
    ...MONTHLY_LOAN,
    isLoanProductLinkedToFloatingRate: true,
    interestRateDifferential: 4,
    multiDisburseLoan: true,
    graceOnInterestCharged: 2,
  },
];

export const SAVINGS_PRODUCTS = [
  {
    id: 1,
    name: 'Everyday savings',
    charges: [
      {chargeId: 9, amount: 2, chargeTimeType: {id: 6}, feeOnMonthDay: [1, 15]},
    ],
  },
];

export const ID_TYPES = ['Passport', 'Id', 'Drivers License'].map(
  (name, index) => ({id: index + 1, name}),
);

export class Ledger {
  readonly clients: Client[] = [];
  readonly accounts: Account[] = [];
  readonly identifiers: {
    clientId: number;
    documentTypeId: number;
    documentKey: string;
  }[] = [];
  readonly documents: {
    id: number;
    accountId: number;
    name: string;
    bytes: Buffer;
  }[] = [];

  readonly holidays = new Set<string>();
  /** Commands under maker-checker, such as "CREATE_LOAN". */
  readonly checked = new Set<string>();
  businessDate: string | undefined;
  currency = 'USD';
  private lastId = 0;

  constructor(private readonly clock: {now(): number}) {}

  nextId() {
    return ++this.lastId;
  }

  tenantToday() {
    return dayOf(this.clock.now(), 'Asia/Kolkata');
  }

  today() {
    return this.businessDate ?? this.tenantToday();
  }
}
