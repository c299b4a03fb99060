import {z} from 'zod';
import {conditionSchema} from './condition';
import {id, instant, optional, text, withDefault} from './values';

export const FIELD_TYPES = [
  'text',
  'number',
  'currency',
  'date',
  'select',
  'multiselect',
  'phone',
  'idNumber',
  'photo',
  'signature',
  'geo',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** What an answer stands for, so that no rule has to guess. A term is in months. */
export const FIELD_MEANINGS = [
  'amount',
  'term',
  'dateOfBirth',
  'name',
  'idNumber',
  'phone',
] as const;
export type FieldMeaning = (typeof FIELD_MEANINGS)[number];

export const fieldKey = text(64).min(1);

export const fieldSchema = z.object({
  key: fieldKey,
  label: text(200),
  type: z.enum(FIELD_TYPES),
  required: withDefault(z.boolean(), false),
  min: optional(z.number()),
  max: optional(z.number()),
  regex: optional(text(500)),
  options: optional(z.array(text(200)).max(2000)),
  showIf: optional(conditionSchema),
  coreField: optional(text(100)),
  help: optional(text(500)),
  meaning: optional(z.enum(FIELD_MEANINGS)),
  /** A figure is not personal: metrics read it, and it outlives erasure. */
  figure: optional(z.boolean()),
  /** Makes a number or currency field a calculated one. */
  formula: optional(text(500)),
});
export type Field = z.infer<typeof fieldSchema>;

const sectionSchema = z.object({
  key: fieldKey,
  title: text(200),
  fields: z.array(fieldSchema).max(500),
});
export type Section = z.infer<typeof sectionSchema>;

const eligibilityRuleSchema = z.object({
  when: conditionSchema,
  outcome: z.enum(['decline', 'refer']),
  reason: text(300),
});
export type EligibilityRule = z.infer<typeof eligibilityRuleSchema>;

export const formTemplateSchema = z.object({
  id,
  productId: id,
  /** The server numbers a version when it is published. */
  version: withDefault(z.int32().min(0), 0),
  status: withDefault(z.enum(['draft', 'published', 'retired']), 'draft'),
  sections: z.array(sectionSchema).max(50),
  rules: withDefault(z.array(eligibilityRuleSchema).max(100), []),
  publishedAt: optional(instant),
  /** The server's count of saves. An edit carries the one that it started from. */
  revision: withDefault(z.int32().min(0), 0),
  updatedAt: optional(instant),
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;

/** What a template's eligibility rules make of an application. */
export interface Recommendation {
  outcome: 'approve' | 'refer' | 'decline';
  reasons: string[];
}
