import {z} from 'zod';
import {isTimeZone} from '../time/calendar';
import {id, optional, requiredText} from './values';

/** One deployment serves one institution, so its record has a fixed id. */
export const INSTITUTION_ID = '00000000-0000-4000-8000-000000000001';

export const NUMBER_FORMATS = ['1,234.56', '1.234,56', '1 234,56'] as const;
export type NumberFormat = (typeof NUMBER_FORMATS)[number];

/** Settings whose defaults suit nobody, so an administrator is asked for them. */
export const FIRST_CHOICES = ['timeZone', 'currency', 'consentText'] as const;

export const institutionSchema = z.object({
  id,
  name: requiredText(120),
  timeZone: z.string().refine(isTimeZone, 'Unknown time zone'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Expected a code such as USD'),
  currencyDecimals: z.int().min(0).max(3),
  numberFormat: z.enum(NUMBER_FORMATS),
  consentText: requiredText(4000),
  /** The local time, HH:mm, at which every shift ends. */
  shiftCutoff: z.iso.time({precision: -1}),
  /** How far either way the planner may move a visit that is not confirmed. */
  scheduledFlexMin: z.int().min(0).max(720),
  pingRetentionDays: z.int().min(1).max(3650),
  /** Those that nobody has saved yet. The server works it out. */
  unchosen: optional(z.array(z.enum(FIRST_CHOICES))),
});
export type Institution = z.infer<typeof institutionSchema>;

export const NEW_INSTITUTION: Institution = {
  id: INSTITUTION_ID,
  name: 'Vereda',
  timeZone: 'UTC',
  currency: 'USD',
  currencyDecimals: 2,
  numberFormat: '1,234.56',
  consentText:
    'I agree that this institution may record my details, photos and signature, and use them to assess my application. I can ask for them to be deleted at any time.',
  shiftCutoff: '20:00',
  scheduledFlexMin: 120,
  pingRetentionDays: 90,
  unchosen: [...FIRST_CHOICES],
};
