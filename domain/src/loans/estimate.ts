import Big from 'big.js';
import type {Rate} from '../records/product';

const MAX_TERM_MONTHS = 600;
/** An annual percentage divided by this is the monthly rate. */
const PERCENT_MONTHS = 1200;

interface Loan {
  amount: string;
  termMonths: number;
  rate: Rate;
  /** The currency's decimal places. */
  decimals: number;
}

interface LoanEstimate {
  instalment: string;
  /** The last instalment takes up what rounding left over. */
  lastInstalment: string;
  totalInterest: string;
  totalRepaid: string;
}

/** Every figure comes from a single division, so it is rounded only once. */
function roundingDivision(decimals: number) {
  const Money = Big();
  Money.DP = decimals;
  Money.RM = Big.roundHalfUp;
  return (dividend: Big, divisor: Big | number) => Money(dividend).div(divisor);
}

function flatCost({amount, termMonths, rate, decimals}: Loan) {
  const divide = roundingDivision(decimals);
  const interest = divide(
    Big(amount).times(rate.annualPercent).times(termMonths),
    PERCENT_MONTHS,
  );
  return {interest, instalment: divide(interest.plus(amount), termMonths)};
}

function decliningCost({amount, termMonths, rate, decimals}: Loan) {
  const divide = roundingDivision(decimals);
  const percent = Big(rate.annualPercent);
  // The annuity P·r·(1+r)ⁿ ÷ ((1+r)ⁿ − 1), with r's denominator multiplied out.
  const grown = percent.plus(PERCENT_MONTHS).pow(termMonths);
  const instalment = divide(
    grown.times(amount).times(percent),
    grown.minus(Big(PERCENT_MONTHS).pow(termMonths)).times(PERCENT_MONTHS),
  );

  let balance = Big(amount);
  let interest = Big(0);
  for (let month = 0; month < termMonths; month++) {
    const charged = divide(balance.times(percent), PERCENT_MONTHS);
    interest = interest.plus(charged);
    balance = balance.plus(charged).minus(instalment);
  }
  return {interest, instalment};
}

/**
 * Equal monthly instalments, before fees. There is no estimate for a term that
 * is not a whole number of months, or an amount too small to spread over it.
 */
export function estimateLoan(loan: Loan): LoanEstimate | undefined {
  const {amount, termMonths, rate, decimals} = loan;
  if (
    !Number.isInteger(termMonths) ||
    termMonths < 1 ||
    termMonths > MAX_TERM_MONTHS
  ) {
    return undefined;
  }

  const {instalment, interest} =
    rate.method === 'flat' || Big(rate.annualPercent).eq(0)
      ? flatCost(loan)
      : decliningCost(loan);
  const total = interest.plus(amount);
  const last = total.minus(instalment.times(termMonths - 1));
  if (instalment.lte(0) || last.lte(0)) {
    return undefined;
  }
  return {
    instalment: instalment.toFixed(decimals),
    lastInstalment: last.toFixed(decimals),
    totalInterest: interest.toFixed(decimals),
    totalRepaid: total.toFixed(decimals),
  };
}
