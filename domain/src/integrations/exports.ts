import {z} from 'zod';
import {mailLanguage} from '../accounts/codes';
import {lengthOf, type Days} from '../metrics/periods';
import {instant, reportDay} from '../records/values';
import {endpoint} from '../wire/endpoint';

export const EXPORT_KINDS = ['applications', 'visits', 'metrics'] as const;
export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export const METRIC_ROWS = ['agent', 'team', 'day'] as const;

const MAX_EXPORT_DAYS = 366;

export const isExportable = (days: Days) =>
  lengthOf(days) >= 1 && lengthOf(days) <= MAX_EXPORT_DAYS;

const exportOrderSchema = z
  .object({
    kind: z.enum(EXPORT_KINDS),
    format: z.enum(EXPORT_FORMATS),
    from: reportDay,
    to: reportDay.describe('Included. Both are days in the institution’s zone'),
    by: z.enum(METRIC_ROWS).default('agent').describe('A row of metrics'),
    language: mailLanguage.default('en'),
  })
  .refine(isExportable, {
    path: ['to'],
    error: `An export covers from 1 to ${MAX_EXPORT_DAYS} days`,
  });
export type ExportOrder = z.infer<typeof exportOrderSchema>;

export const orderExport = endpoint({
  method: 'POST',
  path: '/exports',
  summary: 'Get a short-lived link that downloads an export once',
  body: exportOrderSchema,
  reply: z.object({path: z.string(), expiresAt: instant}),
});
