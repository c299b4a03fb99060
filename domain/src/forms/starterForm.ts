import type {FormContent} from './fields';
import {loanStarter} from './starters/loan';
import {savingsStarter} from './starters/savings';

const STARTERS = {loan: loanStarter, savings: savingsStarter};
export type Starter = keyof typeof STARTERS;

/** A form that can be published as it is, for an institution to adapt. */
export const starterForm = (
  starter: Starter,
  language: 'en' | 'es',
): FormContent =>
  STARTERS[starter]((english, spanish) =>
    language === 'es' ? spanish : english,
  );
