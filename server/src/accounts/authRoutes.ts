import {ROLES} from '@vereda/domain/records/user';
import {
  changePassword,
  checkToken,
  redeemCode,
  requestResetCode,
  signIn,
  signOut,
} from '@vereda/domain/accounts/auth';
import {audit} from '../platform/audit';
import type {Api} from '../platform/http/Api';
import type {Services} from '../platform/subject';
import {askForReset, replacePassword, setPasswordByCode} from './newPassword';
import {signInWithPassword} from './signIn';

export function authRoutes(api: Api, services: Services) {
  api.publicRoute(signIn, ({body, request}) =>
    signInWithPassword(services, body, request.ip),
  );

  api.publicRoute(requestResetCode, ({body, request}) =>
    askForReset(services, body, request.ip),
  );

  api.publicRoute(redeemCode, ({body, request}) =>
    setPasswordByCode(services, body, request.ip),
  );

  api.route(changePassword, ROLES, ({viewer, body}) =>
    replacePassword(services, viewer, body),
  );

  api.route(checkToken, ROLES, async ({viewer}) => ({userId: viewer.id}));

  api.route(signOut, ROLES, ({viewer}) =>
    services.write(async tx => {
      await tx.db
        .updateTable('sessions')
        .set({revoked: true})
        .where('id', '=', viewer.sessionId)
        .execute();
      await audit(tx, viewer.id, 'signedOut');
      return {};
    }),
  );
}
