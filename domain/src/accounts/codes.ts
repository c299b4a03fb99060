import {z} from 'zod';
import {toAsciiDigits} from '../text/digits';

export const CODE_DIGITS = 8;
export const INVITATION_DAYS = 7;
export const RESET_MINUTES = 30;

export const mailLanguage = z.enum(['en', 'es']);
export type MailLanguage = z.infer<typeof mailLanguage>;

export const mailedCode = z
  .string()
  .max(40, {abort: true})
  .overwrite(typed => toAsciiDigits(typed).replace(/[\s.-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Expected ${CODE_DIGITS} digits`);
