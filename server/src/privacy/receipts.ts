import {toInstant} from '@vereda/domain/time/units';
import type {Keyring} from '../platform/sealing/keyring';
import type {Services} from '../platform/subject';
import type {Jobs, Reader, Transaction} from '../platform/transaction';
import {receiptLetter} from './letters';

declare module '../platform/transaction' {
  interface Jobs {
    logReceipts: {receipts: string[]};
    mailReceipts: {receipts: string[]; userId: string};
  }
}

const ERASURES = ['erased:applicant', 'erased:user', 'erased:number'] as const;
const ACCOUNT_CHANGES = [
  'deactivated:user',
  'reactivated:user',
  'changed:role',
  'changed:team',
  'changed:email',
  'changed:password',
] as const;
const KINDS = [...ERASURES, ...ACCOUNT_CHANGES];

export type Erasure = (typeof ERASURES)[number];
export type AccountChange = (typeof ACCOUNT_CHANGES)[number];
type Kind = Erasure | AccountChange;

/** One fact that a restored backup must learn again. */
export interface Fact<Of extends Kind = Kind> {
  kind: Of;
  /** A record's id, or the keyed hash of an ID number. */
  key: string;
  at: string;
}

export const isErasure = (fact: Fact): fact is Fact<Erasure> =>
  ERASURES.some(kind => kind === fact.kind);

export const isAccountChange = (fact: Fact): fact is Fact<AccountChange> =>
  !isErasure(fact);

const RECEIPT = new RegExp(`(?:${KINDS.join('|')}):[\\w:-]*`, 'g');
const SIGNATURE_LENGTH = 22;

/** Signed, so that a forged or mangled receipt erases nobody. */
function writeReceipt(keyring: Keyring, {kind, key, at}: Fact) {
  const claim = `${kind}:${key}:${Date.parse(at)}`;
  const signature = keyring.fingerprint(claim).toString('base64url');
  return `${claim}:${signature.slice(0, SIGNATURE_LENGTH)}`;
}

/** The receipts anywhere in a text. One that this database did not issue is undefined. */
export const findReceipts = (keyring: Keyring, text: string) =>
  (text.match(RECEIPT) ?? []).map((receipt): Fact | undefined => {
    const [verb, noun, key = '', ms = ''] = receipt.split(':');
    if (!/^\d{1,15}$/.test(ms)) {
      return undefined;
    }
    const fact = {
      kind: `${verb}:${noun}` as Kind,
      key,
      at: toInstant(Number(ms)),
    };
    return writeReceipt(keyring, fact) === receipt ? fact : undefined;
  });

/** Gives whether it is news: later than any change of its kind that this database knew of. */
export async function learnChange(
  {db}: Transaction,
  fact: Fact<AccountChange>,
) {
  const learnt = await db
    .insertInto('accountChanges')
    .values(fact)
    .onConflict(conflict =>
      conflict
        .columns(['key', 'kind'])
        .doUpdateSet({at: fact.at})
        .where('accountChanges.at', '<', fact.at),
    )
    .returning('at')
    .execute();
  return learnt.length > 0;
}

/** Once the transaction commits, its receipts leave the database by log and by mail. */
export async function issueReceipts(
  tx: Transaction,
  keys: Partial<Record<Kind, string[]>>,
) {
  const facts = KINDS.flatMap(kind =>
    (keys[kind] ?? []).map(key => ({kind, key, at: tx.now})),
  );
  for (const change of facts.filter(isAccountChange)) {
    await learnChange(tx, change);
  }
  if (facts.length > 0) {
    const receipts = facts.map(fact => writeReceipt(tx.keyring, fact));
    tx.enqueue('logReceipts', {receipts});
  }
}

export async function logReceipts(
  {log, write}: Services,
  {receipts}: Jobs['logReceipts'],
) {
  // With a level of its own, so that no LOG_LEVEL silences it.
  log.child({}, {level: 'info'}).info({receipts}, 'keep for a restore');
  await write(async tx => {
    const administrators = await tx.db
      .selectFrom('users')
      .select('id')
      .where(eb => eb.and({role: 'admin', active: true}))
      .where('passwordHash', 'is not', null)
      .execute();
    for (const {id} of administrators) {
      tx.enqueue('mailReceipts', {receipts, userId: id});
    }
  });
}

export async function mailReceipts(
  {db, mailer}: Services,
  {receipts, userId}: Jobs['mailReceipts'],
) {
  const administrator = await db
    .selectFrom('users')
    .select(['email', 'language'])
    .where(eb => eb.and({id: userId, active: true}))
    .executeTakeFirst();
  if (administrator) {
    await mailer.send(receiptLetter(administrator, receipts));
  }
}

/** A receipt for every such fact that this database knows of. */
export async function listReceipts({db, keyring}: Reader, now: string) {
  const applicants = await db
    .selectFrom('applicants')
    .select('id')
    .where('wrappedKey', 'is', null)
    .execute();
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('erased', '=', true)
    .execute();
  const numbers = await db
    .selectFrom('erasedIdNumbers')
    .selectAll()
    .orderBy('idHash')
    .execute();
  const changes = await db.selectFrom('accountChanges').selectAll().execute();
  const receipt = (kind: Kind, key: string, at = now) =>
    writeReceipt(keyring, {kind, key, at});
  return [
    ...applicants.map(({id}) => receipt('erased:applicant', id)),
    ...users.map(({id}) => receipt('erased:user', id)),
    ...numbers.map(({idHash, erasedAt}) =>
      receipt('erased:number', idHash.toString('base64url'), erasedAt),
    ),
    ...changes.map(fact => writeReceipt(keyring, fact)),
  ];
}
