import {z} from 'zod';
import {decimal, id, instant, optional, requiredText, text} from './values';

export const PRODUCT_TYPES = [
  'loan',
  'savings',
  'card',
  'insurance',
  'other',
] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

const nonNegative = decimal.regex(/^\d/, 'Must not be negative');

const rateSchema = z.object({
  method: z.enum(['flat', 'declining']),
  annualPercent: nonNegative,
});
export type Rate = z.infer<typeof rateSchema>;

export const productSchema = z.object({
  id,
  name: requiredText(120),
  type: z.enum(PRODUCT_TYPES),
  coreProductCode: text(100),
  active: z.boolean(),
  /** Absent means the institution's only connection. */
  connectionId: optional(id),
  rate: optional(rateSchema),
  /** Present only where Vereda may approve in the core, up to this amount. */
  autoApproveUpTo: optional(nonNegative),
  /** The server's count of saves. An edit carries the one that it started from. */
  revision: optional(z.int32().min(0)),
  updatedAt: optional(instant),
});
export type Product = z.infer<typeof productSchema>;
