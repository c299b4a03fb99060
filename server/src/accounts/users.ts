import {randomUUID} from 'node:crypto';
import type {MailLanguage} from '@vereda/domain/accounts/codes';
import {
  canAdminister,
  isLastAdministrator,
} from '@vereda/domain/accounts/roster';
import type {UserDetails} from '@vereda/domain/accounts/wire';
import {MAX_SUPERVISORS} from '@vereda/domain/records/user';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Reader, Transaction} from '../platform/transaction';
import {issueReceipts} from '../privacy/receipts';
import {auditRevision} from './auditRevision';
import {dropCode} from './codes';
import {followUser, publishUser} from './membership';
import {refuseOpenVisits} from './openVisits';
import {endSessions} from './sessions';
import {
  findByEmail,
  loadAdministrators,
  loadTeams,
  loadUsers,
  lockRoster,
  lockUser,
  toUser,
  type UserRow,
} from './store';
import {writeTeam} from './teams';

const ERASED_NAMES: Record<MailLanguage, string> = {
  en: 'Erased user',
  es: 'Usuario eliminado',
};

/** Refuses details that do not fit the other users and the teams. */
export async function checkFit(
  reader: Reader,
  {id = '', email, role, teamId}: UserDetails & {id?: string},
) {
  const holder = await findByEmail(reader, email);
  if (holder && holder.id !== id) {
    throw new Refusal('email_taken');
  }
  if (!teamId) {
    return;
  }
  const [team] = await loadTeams(reader, [teamId]);
  if (!team) {
    throw new Refusal('not_found', 'There is no such team.');
  }
  if (
    role === 'supervisor' &&
    new Set([...team.supervisorIds, id]).size > MAX_SUPERVISORS
  ) {
    throw new Refusal(
      'invalid_request',
      `teamId: A team has at most ${MAX_SUPERVISORS} supervisors`,
    );
  }
}

const teamFor = ({role, teamId = null}: UserDetails) =>
  role === 'admin' ? null : teamId;

export const createTeam = (tx: Transaction, name: string) =>
  writeTeam(tx, {id: randomUUID(), name, supervisorIds: []});

/** An invitation that is repeated after a restore gives the same id, so the phone's vault opens again. */
async function idFor(reader: Reader, email: string) {
  const id = reader.keyring
    .fingerprint(`user/${email}`)
    .toString('hex')
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  const [holder] = await loadUsers(reader, [id]);
  return holder ? randomUUID() : id;
}

export async function createUser(
  tx: Transaction,
  details: UserDetails & {passwordHash?: string; language?: MailLanguage},
) {
  await checkFit(tx, details);
  const row = await tx.db
    .insertInto('users')
    .values({
      ...details,
      teamId: teamFor(details),
      id: await idFor(tx, details.email),
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await followUser(tx, row);
  publishUser(tx, row.id);
  return toUser(row);
}

/** Checks nothing, so it can leave the institution with no administrator. */
export async function overwriteUser(
  tx: Transaction,
  before: UserRow,
  changes: Partial<UserRow>,
) {
  const row = {...before, ...changes};
  await tx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', row.id)
    .execute();
  if (!row.active) {
    await endSessions(tx, row.id);
  }
  if (!row.active || row.email !== before.email) {
    await dropCode(tx, row.id);
  }
  await followUser(tx, row, before.teamId);
  publishUser(tx, row.id);
  return toUser(row);
}

async function rewrite(
  tx: Transaction,
  before: UserRow,
  changes: Partial<UserRow>,
) {
  const teamId = teamFor({...before, ...changes});
  const row = {...before, ...changes, teamId};
  if (
    !canAdminister(toUser(row)) &&
    isLastAdministrator(toUser(before), await loadAdministrators(tx))
  ) {
    throw new Refusal('last_admin');
  }
  await checkFit(tx, row);
  return overwriteUser(tx, before, {...changes, teamId});
}

export async function reviseUser(
  tx: Transaction,
  actorId: string | null,
  id: string,
  changes: Partial<UserDetails & {active: boolean}>,
) {
  const before = await lockUser(tx, id);
  if (before.erased) {
    throw new Refusal('erased');
  }
  await auditRevision(tx, actorId, before, changes);
  const user = await rewrite(tx, before, changes);
  const {role, teamId, active} = user;
  const leavesSupervision =
    before.role === 'agent' && (role !== 'agent' || (before.teamId && !teamId));
  // The operator is exempt: an institution with no administrator must always get one.
  if (leavesSupervision && actorId) {
    await refuseOpenVisits(tx, [id]);
  }
  const when = (hasHappened: unknown) => (hasHappened ? [id] : []);
  await issueReceipts(tx, {
    'deactivated:user': when(before.active && !active),
    'reactivated:user': when(active && !before.active),
    'changed:role': when(role !== before.role),
    'changed:team': when(before.teamId && teamId !== before.teamId),
    'changed:email': when(user.email !== before.email),
  });
  return user;
}

/** An agent stays in their team, so that its figures do not change. */
export async function eraseUser(tx: Transaction, id: string) {
  await lockRoster(tx);
  const before = await lockUser(tx, id);
  await rewrite(tx, before, {
    erased: true,
    active: false,
    name: ERASED_NAMES[before.language],
    email: id,
    teamId: before.role === 'agent' ? before.teamId : null,
    passwordHash: null,
    lastSyncAt: null,
  });
}
