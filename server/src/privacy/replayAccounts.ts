import {auditRevision} from '../accounts/auditRevision';
import {hashPassword} from '../accounts/passwords';
import {loadUsers, lockRoster, lockUser, type UserRow} from '../accounts/store';
import {overwriteUser} from '../accounts/users';
import {newToken} from '../platform/sealing/tokens';
import type {Transaction} from '../platform/transaction';
import {learnChange, type AccountChange, type Fact} from './receipts';

interface Remedy {
  changes(user: UserRow): Promise<Partial<UserRow>>;
  /** What the operator reads beside the user's email. */
  told: string;
}

// Each only takes away. With a later receipt missing, giving anything back could let a leaver in.
const REMEDIES: Partial<Record<AccountChange, Remedy>> = {
  'deactivated:user': {
    changes: async () => ({active: false}),
    told: 'Deactivated again.',
  },
  'changed:role': {
    changes: async () => ({role: 'agent', teamId: null}),
    told: 'Their role had changed. They are an agent in no team until an administrator sets it.',
  },
  'changed:team': {
    changes: async () => ({teamId: null}),
    told: 'They had left a team. They are in none until an administrator sets it.',
  },
  'changed:email': {
    // With no password, the former address cannot ask for a reset either.
    changes: async () => ({passwordHash: null}),
    told: 'Their email had changed. An administrator must set it, and send a new invitation.',
  },
  'changed:password': {
    changes: async ({passwordHash}) => ({
      passwordHash: passwordHash && (await hashPassword(newToken())),
    }),
    told: 'Their password had changed. They must reset it from the sign-in screen.',
  },
};

const isOverruled = ({kind, key, at}: Fact, facts: Fact[]) =>
  kind === 'deactivated:user' &&
  facts.some(
    later =>
      later.kind === 'reactivated:user' && later.key === key && later.at > at,
  );

/** Takes from an account what it had lost since the backup, and says what that was. */
export async function replayAccountChange(
  tx: Transaction,
  fact: Fact<AccountChange>,
  facts: Fact[],
) {
  await lockRoster(tx);
  const isNews = await learnChange(tx, fact);
  const remedy = REMEDIES[fact.kind];
  const [user] = await loadUsers(tx, [fact.key]);
  if (!isNews || !remedy || !user || user.erased || isOverruled(fact, facts)) {
    return undefined;
  }
  const before = await lockUser(tx, user.id);
  const changes = await remedy.changes(before);
  await overwriteUser(tx, before, changes);
  await auditRevision(tx, null, before, changes);
  return `${user.email}: ${remedy.told}`;
}
