import {ROLES} from '@vereda/domain/records/user';
import {checkToken, signIn, signOut} from '@vereda/domain/wire/auth';
import {audit} from '../platform/audit';
import type {Subject} from '../platform/subject';
import {signInWithPassword} from './signIn';
import {migrations} from './tables';
import {loadTeams, loadUsers} from './users';

export const accounts: Subject = {
  migrations,
  entities: {
    user: {load: loadUsers},
    team: {load: loadTeams},
  },
  routes(api, services) {
    api.publicRoute(signIn, ({body}) => signInWithPassword(services, body));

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
  },
};
