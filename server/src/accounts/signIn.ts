import type {signIn} from '@vereda/domain/wire/auth';
import type {InputOf} from '@vereda/domain/wire/endpoint';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import {readPage} from '../platform/feed/readPage';
import type {Services} from '../platform/subject';
import {isPassword} from './passwords';
import {startSession, withScope} from './sessions';
import {loadTeams, toUser} from './users';

export async function signInWithPassword(
  services: Services,
  {email, password, limit}: InputOf<typeof signIn>['body'],
) {
  const row = await services.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const isRight = await isPassword(password, row?.passwordHash);
  if (!row || !isRight) {
    await services.write(tx => audit(tx, null, 'signInFailed', row?.id));
    throw new Refusal('wrong_credentials');
  }
  if (!row.active) {
    throw new Refusal('user_deactivated');
  }
  const user = toUser(row);
  const {token, sessionId} = await services.write(async tx => {
    await audit(tx, user.id, 'signedIn');
    return startSession(tx, user.id);
  });
  const [team = null] = user.teamId
    ? await loadTeams(services, [user.teamId])
    : [];
  const viewer = await withScope(services, {...user, sessionId});
  return {token, user, team, ...(await readPage(services, viewer, {limit}))};
}
