import type {signIn} from '@vereda/domain/accounts/auth';
import type {InputOf} from '@vereda/domain/wire/endpoint';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import {readPage} from '../platform/feed/readPage';
import type {Services} from '../platform/subject';
import {isPassword} from './passwords';
import {startSession, withScope} from './sessions';
import {findByEmail, loadTeams, lockByEmail, toUser} from './store';
import {countingFailures, refuseEarly} from './throttle';

export async function signInWithPassword(
  services: Services,
  {email, password, limit}: InputOf<typeof signIn>['body'],
  source: string,
) {
  const attempt = {kind: 'password', email, source} as const;
  await refuseEarly(services, attempt);
  const checkedHash = (await findByEmail(services, email))?.passwordHash;
  const isRight = await isPassword(password, checkedHash);

  const {user, token, sessionId} = await countingFailures(
    services,
    attempt,
    async tx => {
      // Read again under lock, or a reset or deactivation made meanwhile would miss this session.
      const row = await lockByEmail(tx, email);
      if (!row || !isRight || row.passwordHash !== checkedHash) {
        await audit(tx, null, 'signInFailed', row?.id);
        return new Refusal('wrong_credentials');
      }
      if (!row.active) {
        throw new Refusal('user_deactivated');
      }
      await audit(tx, row.id, 'signedIn');
      return {user: toUser(row), ...(await startSession(tx, row.id))};
    },
  );

  const [team = null] = user.teamId
    ? await loadTeams(services, [user.teamId])
    : [];
  const viewer = await withScope(services, {...user, sessionId});
  return {token, user, team, ...(await readPage(services, viewer, {limit}))};
}
