import {inviteUser} from '@vereda/domain/accounts/wire';
import {checkToken, redeemCode, signIn} from '@vereda/domain/accounts/auth';

export const NEW_PASSWORD = 'three mules at the ford';

/** "ok", or the code of the refusal. */
export const outcome = call =>
  call.then(
    () => 'ok',
    error => error.code,
  );

export async function tally(outcomes) {
  const counts = {};
  for (const code of await Promise.all(outcomes)) {
    counts[code] = (counts[code] ?? 0) + 1;
  }
  return counts;
}

export const times = (length, make) =>
  Array.from({length}, (_, index) => make(index));

export const trySignIn = (client, email, password) =>
  outcome(client.call(signIn, {body: {email, password}}));

export const tryCode = (client, email, code, password = NEW_PASSWORD) =>
  outcome(client.call(redeemCode, {body: {email, code, password}}));

export const tryToken = client => outcome(client.call(checkToken, {}));

export const invite = ({admin, team}, email, changes = {}) =>
  admin.call(inviteUser, {
    body: {
      name: 'Luz Marina Rojas',
      email,
      role: 'agent',
      teamId: team.id,
      ...changes,
    },
  });
