import {Refusal, type ErrorCode} from '@vereda/domain/wire/errors';

type FaultCode =
  | 'unreachable'
  | 'timeout'
  | 'bad_reply'
  | 'insecure_address'
  | 'storage_full'
  | 'keychain_failed'
  | 'newer_vault'
  | 'file_lost'
  | 'wrong_secret'
  | 'unexpected';

/** What went wrong on the phone or on the way to the server. It holds a code alone. */
export class Fault extends Error {
  readonly code: FaultCode;

  constructor(code: FaultCode) {
    super(code);
    this.code = code;
  }
}

export type ProblemCode = FaultCode | ErrorCode;

export const codeOf = (error: unknown): ProblemCode =>
  error instanceof Fault || error instanceof Refusal
    ? error.code
    : 'unexpected';
