import {z} from 'zod';

/** Every refusal that the server gives: its HTTP status and usual message. */
export const ERRORS = {
  invalid_request: [400, 'The request is not valid.'],
  https_required: [400, 'Vereda answers over HTTPS only.'],
  invalid_code: [400, 'That code is wrong or has expired.'],
  unauthenticated: [401, 'Sign in to continue.'],
  wrong_credentials: [401, 'The email or password is wrong.'],
  forbidden: [403, 'Your role does not allow this.'],
  wrong_password: [403, 'The current password is wrong.'],
  user_deactivated: [403, 'This account has been deactivated.'],
  not_found: [404, 'There is no such record.'],
  already_submitted: [409, 'This application has already been submitted.'],
  superseded: [409, 'The server holds a newer version of this record.'],
  edit_conflict: [409, 'Someone else has changed this since you opened it.'],
  wrong_state: [409, 'The record is no longer in a state that allows this.'],
  already_replaced: [409, 'Another application already replaces the original.'],
  email_taken: [409, 'Another account uses this email.'],
  last_admin: [409, 'The last administrator cannot be removed.'],
  in_use: [409, 'Other records still depend on this one.'],
  open_visits: [409, 'Have the open visits reassigned or closed first.'],
  too_many_webhooks: [409, 'The institution has as many webhooks as it may.'],
  core_still_answers: [
    409,
    'The core at the present address may hold an undecided application. Retry any failures and wait for its decision, or add a second connection.',
  ],
  erased: [410, 'This person’s data has been erased.'],
  reassigned: [410, 'This visit now belongs to another agent.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'This content type is not accepted.'],
  invalid_answers: [422, 'Some answers break the form’s rules.'],
  invalid_template: [422, 'The form cannot be published as it is.'],
  attachment_damaged: [422, 'The file does not match its size or checksum.'],
  weak_password: [422, 'The password is too easy to guess.'],
  address_not_allowed: [422, 'The server may not call this address.'],
  missing_parent: [424, 'A record that this one needs has not arrived yet.'],
  rate_limited: [429, 'Too many tries. Wait a little and try again.'],
  internal: [500, 'The server failed. Try again.'],
  mail_failed: [502, 'The email could not be sent.'],
  unavailable: [503, 'The service is not available. Try again.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

export const errorCode = z.enum(
  Object.keys(ERRORS) as [ErrorCode, ...ErrorCode[]],
);

export const errorReplySchema = z.object({
  code: errorCode,
  message: z.string(),
});

/** A refusal from the catalogue. Its message names causes, never personal values. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  /** The server's own record, where the client should see or adopt it. */
  readonly data: unknown;

  constructor(code: ErrorCode, message?: string, data?: unknown) {
    super(message ?? ERRORS[code][1]);
    this.code = code;
    this.status = ERRORS[code][0];
    this.data = data;
  }
}
