import type {CoreProduct} from '@vereda/domain/coreBanking/connection';
import type {
  Answers,
  Attachment,
  CoreFailure,
} from '@vereda/domain/records/application';
import type {Recommendation} from '@vereda/domain/records/formTemplate';
import type {ProductType} from '@vereda/domain/records/product';

export interface CoreDocument {
  id: string;
  kind: Attachment['kind'];
  /** The label of the form field that holds it. */
  label: string;
  read(): Promise<{bytes: Uint8Array<ArrayBuffer>; contentType: string}>;
}

/** Enough to find an application in the core. It holds nothing personal. */
export interface ApplicationRef {
  id: string;
  product: {code: string; type: ProductType; autoApproveUpTo?: string};
  /** Every application that this one corrects, the first original last. */
  replaces: string[];
}

/** What every version of an application has in common. */
export const originalIdOf = ({id, replaces}: ApplicationRef) =>
  replaces.at(-1) ?? id;

export interface CoreApplication extends ApplicationRef {
  submittedAt: string;
  agentId: string;
  currency: string;
  client: {
    /** The same for everyone who captures this ID number. */
    ref: string;
    fullName: string;
    /** In capitals, without spaces or punctuation. */
    idNumber: string;
    phone: string;
    address: string;
    consentAt?: string;
  };
  /** The mapped answers, by core field. */
  fields: Answers;
  recommendation: Recommendation;
  documents: CoreDocument[];
}

export interface CoreDecision {
  status: 'approved' | 'declined' | 'referred';
  /** A referral that has none yet is followed by submitting it again. */
  coreRef?: string;
  reasons: string[];
}

export type CoreStep = 'clientReady' | 'accountCreated' | 'documentsSent';

/** `submit` and `status` fail with `original_has_account` when another version has the open account. */
export interface CoreAdapter {
  /**
   * Puts the client, the account and the documents in the core. However often
   * it runs, and wherever it was cut short, the core ends with one of each.
   */
  submit(
    application: CoreApplication,
    reached?: (step: CoreStep) => void,
  ): Promise<CoreDecision>;
  /** Null only when the core itself confirms that it holds no account. */
  status(application: ApplicationRef): Promise<CoreDecision | null>;
  /** Doubles as the connection test. */
  products(): Promise<CoreProduct[]>;
}

/** A write whose outcome may be unknown. */
export interface JournalEntry {
  /** How many idempotency keys the write has used up. */
  spentKeys: number;
  /** When the core first said that it was still working on this key. */
  busySince?: number;
  /** The core's id for the write, while it waits there for a second officer. */
  heldAs?: number;
}

/** Durable, and shared by every server process. It holds nothing personal. */
export interface Journal {
  /** The entry of this name, made if there is none. */
  open(name: string): Promise<JournalEntry>;
  /** These two do nothing if the entry has moved on to another key since it was seen. */
  save(name: string, seen: JournalEntry, entry: JournalEntry): Promise<void>;
  close(name: string, seen: JournalEntry): Promise<void>;
}

export interface AdapterPorts {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: {now(): number};
  journal: Journal;
}

/** The code is for the agent and the message, never personal, for the administrator. */
export class CoreError extends Error {
  readonly code: CoreFailure;

  constructor(code: CoreFailure, message: string) {
    super(message);
    this.code = code;
  }
}
