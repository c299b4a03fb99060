import {INVITATION_DAYS} from '@vereda/domain/accounts/codes';
import type {inviteUser} from '@vereda/domain/accounts/wire';
import type {User} from '@vereda/domain/records/user';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import type {InputOf} from '@vereda/domain/wire/endpoint';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {keepCode, newCode, stillWorks} from './codes';
import {mailCode} from './letters';
import {administer, lockUser, readUser, toUser, type UserRow} from './store';
import {checkFit, createUser} from './users';

/** The mail goes first, so that when it fails nothing has changed. */
async function sendInvitation(
  services: Services,
  viewer: Viewer,
  recipient: Pick<UserRow, 'email' | 'name' | 'language'>,
  settleUser: (tx: Transaction) => Promise<User>,
) {
  const code = newCode();
  await mailCode(services, 'invitation', recipient, code);
  return administer(services, viewer, async tx => {
    const user = await settleUser(tx);
    await keepCode(
      tx,
      {...user, email: recipient.email},
      code,
      INVITATION_DAYS * DAY_MS,
    );
    await audit(tx, viewer.id, 'userInvited', user.id);
    return user;
  });
}

export async function invite(
  services: Services,
  viewer: Viewer,
  {language = 'en', ...rest}: InputOf<typeof inviteUser>['body'],
) {
  const details = {...rest, language};
  await checkFit(services, details);
  return sendInvitation(services, viewer, details, tx =>
    createUser(tx, details),
  );
}

function stillInvited(row: UserRow) {
  if (!row.active || row.passwordHash) {
    throw new Refusal(
      'wrong_state',
      'This user is not waiting for an invitation.',
    );
  }
  return row;
}

export const inviteAgain = async (
  services: Services,
  viewer: Viewer,
  id: string,
) =>
  sendInvitation(
    services,
    viewer,
    stillInvited(await readUser(services, id)),
    async tx => toUser(stillInvited(await lockUser(tx, id))),
  );

export async function expiredInvitations({db, clock}: Services) {
  const codeHolders = db
    .selectFrom('mailedCodes')
    .select('userId')
    .where(stillWorks(toInstant(clock.now())));
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('active', '=', true)
    .where('passwordHash', 'is', null)
    .where('id', 'not in', codeHolders)
    .execute();
  return {userIds: users.map(({id}) => id)};
}
