import {randomUUID} from 'node:crypto';
import {
  CONNECTION_DEFAULTS,
  type ConnectionInput,
  type CoreProduct,
} from '@vereda/domain/coreBanking/connection';
import {z} from 'zod';
import {
  SERVER_ERROR,
  startFaultyServer,
  type Call,
  type Reply,
  type Tls,
} from './faultyServer';

const VERDICTS = {
  approve: {status: 'approved', reasons: ['Meets the lending policy.']},
  decline: {status: 'declined', reasons: ['Existing debt is too high.']},
  refer: {status: 'referred', reasons: ['An officer has to verify income.']},
} as const;
type Verdict = keyof typeof VERDICTS;

export type HttpCoreMode = 'recommendation' | Verdict | '500' | 'hang';

const PRODUCTS: CoreProduct[] = [
  {code: 'MICRO', name: 'Microenterprise loan', type: 'loan'},
  {code: 'AGRO', name: 'Harvest loan', type: 'loan'},
  {code: 'HOME', name: 'Home improvement loan', type: 'loan'},
  {code: 'SAVE', name: 'Everyday savings', type: 'savings'},
  {code: 'LIFE', name: 'Family life cover', type: 'insurance'},
];

const applicationSchema = z.strictObject({
  id: z.guid(),
  originalId: z.guid(),
  submittedAt: z.iso.datetime(),
  agentId: z.guid(),
  currency: z.string().length(3),
  product: z.strictObject({
    code: z.string(),
    type: z.string(),
    autoApproveUpTo: z.string().optional(),
  }),
  client: z.strictObject({
    ref: z.string().min(1),
    fullName: z.string(),
    idNumber: z.string(),
    phone: z.string(),
    address: z.string(),
    consentAt: z.iso.datetime().optional(),
  }),
  fields: z.record(z.string(), z.unknown()),
  recommendation: z.strictObject({
    outcome: z.enum(['approve', 'decline', 'refer']),
    reasons: z.array(z.string()),
  }),
  documents: z.array(
    z.strictObject({id: z.guid(), kind: z.string(), label: z.string()}),
  ),
});
type Received = z.infer<typeof applicationSchema>;

interface Account {
  applicationId: string;
  coreRef: string;
  status: (typeof VERDICTS)[Verdict]['status'];
  reasons: readonly string[];
  clientName: string;
  /** Absent for an account from an earlier run. */
  received?: Received;
}

const refusal = (status: number, code: string, message?: string): Reply => ({
  status,
  body: {code, message},
});

const decisionOf = ({status, coreRef, reasons}: Account): Reply => ({
  status: 200,
  body: {status, coreRef, reasons},
});

/** A core that speaks the HTTP adapter's contract, and keeps it in memory. */
export async function startHttpCore({tls}: {tls: Tls}) {
  const secret = randomUUID();
  const clients: Received['client'][] = [];
  const accounts: Account[] = [];
  const documents: {id: string; applicationId: string; bytes: Buffer}[] = [];
  const accountOf = new Map<string, Account>();
  const latestByOriginal = new Map<string, Account>();
  let mode: HttpCoreMode = 'recommendation';
  let lastNumber = 100_000;

  /** Files an account. New references continue after the highest one. */
  function remember(account: Account) {
    accounts.push(account);
    accountOf.set(account.applicationId, account);
    lastNumber = Math.max(
      lastNumber,
      Number(account.coreRef.replace(/\D/g, '')),
    );
  }

  /** What the core already holds of an application, or of another version of it. */
  function lookUp(id: string, originalId: string) {
    const known = accountOf.get(id);
    if (known) {
      return decisionOf(known);
    }
    const rival = latestByOriginal.get(originalId);
    return rival && rival.status !== 'declined'
      ? refusal(409, 'original_has_account')
      : undefined;
  }

  function open(received: Received, verdict?: Verdict): Reply {
    if (!clients.some(({ref}) => ref === received.client.ref)) {
      clients.push(received.client);
    }
    const {outcome, reasons} = received.recommendation;
    const account: Account = {
      applicationId: received.id,
      coreRef: `CB-${lastNumber + 1}`,
      clientName: received.client.fullName,
      ...VERDICTS[verdict ?? outcome],
      ...(!verdict && reasons.length > 0 && {reasons}),
      received,
    };
    remember(account);
    latestByOriginal.set(received.originalId, account);
    return decisionOf(account);
  }

  function submit({body, headers}: Call, verdict?: Verdict): Reply {
    const parsed = applicationSchema.safeParse(JSON.parse(body.toString()));
    if (!parsed.success) {
      return refusal(422, 'invalid', z.prettifyError(parsed.error));
    }
    const {id, originalId} = parsed.data;
    return headers['idempotency-key'] === id
      ? (lookUp(id, originalId) ?? open(parsed.data, verdict))
      : refusal(400, 'wrong_idempotency_key');
  }

  function keepDocument(applicationId: string, id: string, bytes: Buffer) {
    const listed = accountOf.get(applicationId)?.received?.documents;
    if (!listed?.some(document => document.id === id)) {
      return refusal(404, 'unknown_document');
    }
    if (!documents.some(document => document.id === id)) {
      documents.push({id, applicationId, bytes});
    }
    return {status: 200};
  }

  const server = await startFaultyServer(tls, call => {
    if (call.headers.authorization !== `Bearer ${secret}`) {
      return refusal(401, 'wrong_token');
    }
    if (mode === '500') {
      return SERVER_ERROR;
    }
    if (mode === 'hang') {
      return new Promise<Reply>(() => {});
    }
    const [, , id = '', , documentId = ''] = call.url.pathname.split('/');
    const originalId = call.url.searchParams.get('originalId') ?? id;
    switch (`${call.method} ${call.url.pathname}`) {
      case 'GET /products':
        return {status: 200, body: {products: PRODUCTS}};
      case 'POST /applications':
        return submit(call, mode === 'recommendation' ? undefined : mode);
      case `GET /applications/${id}`:
        return lookUp(id, originalId) ?? {status: 200, body: {status: 'none'}};
      case `PUT /applications/${id}/documents/${documentId}`:
        return keepDocument(id, documentId, call.body);
      default:
        return refusal(404, 'not_found');
    }
  });

  return {
    ...server,
    /** The body of `PUT /core/connections/:id` that connects to this core. */
    connection: {
      kind: 'http',
      name: 'Head office core',
      baseUrl: server.origin,
      ...CONNECTION_DEFAULTS,
      secret,
    } satisfies ConnectionInput,
    clients,
    accounts,
    documents,
    remember,

    setMode(next: HttpCoreMode) {
      mode = next;
    },

    /** What an officer does later with a referred application. */
    decide(applicationId: string, verdict: 'approve' | 'decline') {
      const account = accountOf.get(applicationId);
      if (account?.status !== 'referred') {
        throw new Error(`The core holds no referral ${applicationId}.`);
      }
      Object.assign(account, VERDICTS[verdict]);
    },
  };
}
