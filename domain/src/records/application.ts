import {z} from 'zod';
import {editStamps} from '../sync/edits';
import {fieldKey} from './formTemplate';
import {
  id,
  instant,
  latitude,
  longitude,
  optional,
  pointSchema,
  text,
  withDefault,
} from './values';

export const APPLICATION_STATUSES = [
  'draft',
  'queued',
  'submitted',
  'qualifying',
  'approved',
  'declined',
  'referred',
  'error',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const MAX_PHOTO_PX = 1600;
export const MAX_ATTACHMENT_BYTES = 1024 * 1024;
export const MAX_PHOTOS = 10;
export const MAX_SIGNATURES = 10;

const attachmentSchema = z.object({
  id,
  applicationId: id,
  kind: z.enum(['photo', 'signature']),
  /** The sealed file's name on the phone that took it. */
  localUri: optional(text(500)),
  /** Set by the server once it holds every byte. */
  remoteKey: optional(text(100)),
  bytes: z.int().min(1).max(MAX_ATTACHMENT_BYTES),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/**
 * Text for most fields: a number or amount is a decimal, a date is YYYY-MM-DD,
 * a photo or signature is its attachment's id. A multiselect is a list.
 */
const answerSchema = z.union(
  [
    text(4000),
    z.array(text(200)).max(200),
    pointSchema,
    z.number().transform(String).pipe(z.string()),
  ],
  'Expected text, a number, a list of options or {lat, lng}',
);
export type Answer = z.infer<typeof answerSchema>;
export type Answers = Record<string, Answer>;

const withoutNulls = (answers: unknown) =>
  answers &&
  typeof answers === 'object' &&
  Object.values(answers).includes(null)
    ? Object.fromEntries(
        Object.entries(answers).filter(([, answer]) => answer !== null),
      )
    : answers;

const TIMELINE_STEPS = [
  ...APPLICATION_STATUSES,
  'retried',
  'attachmentsReceived',
  'clientReady',
  'accountCreated',
  'documentsSent',
  'replaced',
] as const;
export type TimelineStep = (typeof TIMELINE_STEPS)[number];

const timelineEntrySchema = z.object({
  step: z.enum(TIMELINE_STEPS),
  at: instant,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** Why an application is in error, in terms of what the agent can do next. */
export const CORE_FAILURES = [
  'core_unavailable',
  'core_rejected',
  'core_misconfigured',
  'core_not_connected',
  'original_has_account',
] as const;
export type CoreFailure = (typeof CORE_FAILURES)[number];

export const applicationSchema = z.object({
  id,
  applicantId: id,
  productId: id,
  templateId: id,
  templateVersion: z.int32().min(0),
  agentId: id,
  answers: z.preprocess(withoutNulls, z.record(fieldKey, answerSchema)),
  attachments: withDefault(
    z.array(attachmentSchema).max(MAX_PHOTOS + MAX_SIGNATURES),
    [],
  ),
  status: z.enum(APPLICATION_STATUSES),
  submitLat: optional(latitude),
  submitLng: optional(longitude),
  createdAt: optional(instant),
  /** When the agent pressed Submit. */
  submittedAt: optional(instant),
  ...editStamps,
  updatedAt: instant,
  /** Retry raises it, which lets the server take the application from error. */
  attempt: withDefault(z.int32().min(0), 0),
  /** The declined, refused or failed application that this one corrects. */
  replaces: optional(id),

  /** Drafts only: the section to reopen at. */
  step: optional(z.int32().min(0)),
  /** Drafts only: what was typed in fields that do not read as an answer yet. */
  typed: optional(z.record(fieldKey, text(4000))),

  // The server owns the rest.
  coreRef: optional(text(200)),
  decisionReasons: withDefault(z.array(text(1000)).max(100), []),
  failure: optional(
    z.object({code: z.enum(CORE_FAILURES), message: text(300)}),
  ),
  timeline: withDefault(z.array(timelineEntrySchema), []),
  replacedBy: optional(id),
  /** Another agent has captured the same ID number, or applied for this applicant. */
  duplicateId: optional(z.boolean()),
  erased: optional(z.boolean()),
  syncedAt: optional(instant),
});
export type Application = z.infer<typeof applicationSchema>;
