import {z} from 'zod';
import {id, instant, optional, reportDay} from '../records/values';
import {endpoint} from '../wire/endpoint';

export const AUDIT_TOPICS = [
  'signIns',
  'dataAccess',
  'erasure',
  'people',
  'setup',
] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

/** Every action that the log records. */
export const TOPIC_OF = {
  signedIn: 'signIns',
  signInFailed: 'signIns',
  signedOut: 'signIns',
  signedOutEverywhere: 'signIns',
  passwordChanged: 'signIns',
  passwordReset: 'signIns',
  applicationsExported: 'dataAccess',
  visitsExported: 'dataAccess',
  metricsExported: 'dataAccess',
  attachmentViewed: 'dataAccess',
  applicantLookedUp: 'dataAccess',
  deletionRequested: 'erasure',
  deletionRejected: 'erasure',
  applicantErased: 'erasure',
  userErased: 'erasure',
  backupRestored: 'erasure',
  invitationAccepted: 'people',
  userInvited: 'people',
  userChanged: 'people',
  userMadeAgent: 'people',
  userMadeSupervisor: 'people',
  userMadeAdmin: 'people',
  userDeactivated: 'people',
  userReactivated: 'people',
  teamChanged: 'people',
  teamRemoved: 'people',
  institutionChanged: 'setup',
  productChanged: 'setup',
  templatePublished: 'setup',
  templateRetired: 'setup',
  metricChanged: 'setup',
  metricRemoved: 'setup',
  connectionChanged: 'setup',
  connectionRemoved: 'setup',
  applicationRetried: 'setup',
  webhookChanged: 'setup',
  webhookRemoved: 'setup',
  apiKeyCreated: 'setup',
  apiKeyRevoked: 'setup',
  masterKeyRotated: 'setup',
} as const satisfies Record<string, AuditTopic>;
export type AuditAction = keyof typeof TOPIC_OF;

export const isAuditAction = (action: string): action is AuditAction =>
  action in TOPIC_OF;

const auditEntrySchema = z.object({
  seq: z.int(),
  at: instant,
  /** Absent for a stranger, or the server's operator. */
  actorId: optional(id),
  // Any text, so that a phone can list an action that is newer than it is.
  action: z.string(),
  subjectId: optional(id),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const auditFilterSchema = z.object({
  topic: z.enum(AUDIT_TOPICS).optional(),
  /** What they did, and what was done to their account. */
  userId: id.optional(),
  /** The last day to include. */
  until: reportDay.optional(),
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const readAuditLog = endpoint({
  method: 'GET',
  path: '/audit',
  summary: 'Read a page of the audit log, the newest first',
  query: auditFilterSchema.extend({
    before: z.coerce.number().int().min(1).optional(),
  }),
  reply: z.object({
    entries: z.array(auditEntrySchema),
    /** The next page's `before`, if there is one. */
    next: optional(z.int()),
  }),
});
