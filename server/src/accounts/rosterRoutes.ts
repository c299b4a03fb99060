import {
  changeUser,
  inviteUser,
  listExpiredInvitations,
  readUserActivity,
  removeTeam,
  resendInvitation,
  saveTeam,
  signOutEverywhere,
} from '@vereda/domain/accounts/wire';
import {audit} from '../platform/audit';
import type {Api} from '../platform/http/Api';
import type {Services} from '../platform/subject';
import {activityOf} from './activity';
import {expiredInvitations, invite, inviteAgain} from './invitations';
import {endSessions} from './sessions';
import {administer, lockUser, toUser} from './store';
import {dissolveTeam, writeTeam} from './teams';
import {reviseUser} from './users';

export function rosterRoutes(api: Api, services: Services) {
  api.route(inviteUser, ['admin'], ({viewer, body}) =>
    invite(services, viewer, body),
  );

  api.route(resendInvitation, ['admin'], ({viewer, params}) =>
    inviteAgain(services, viewer, params.id),
  );

  api.route(listExpiredInvitations, ['admin'], () =>
    expiredInvitations(services),
  );

  api.route(readUserActivity, ['admin'], ({params}) =>
    activityOf(services, params.id),
  );

  api.route(changeUser, ['admin'], ({viewer, params, body}) =>
    administer(services, viewer, tx =>
      reviseUser(tx, viewer.id, params.id, body),
    ),
  );

  api.route(signOutEverywhere, ['admin'], ({viewer, params: {id}}) =>
    administer(services, viewer, async tx => {
      const row = await lockUser(tx, id);
      await endSessions(tx, id);
      await audit(tx, viewer.id, 'signedOutEverywhere', id);
      return toUser(row);
    }),
  );

  api.route(saveTeam, ['admin'], ({viewer, params: {id}, body}) =>
    administer(services, viewer, async tx => {
      await audit(tx, viewer.id, 'teamChanged', id);
      return writeTeam(tx, {...body, id});
    }),
  );

  api.route(removeTeam, ['admin'], ({viewer, params: {id}}) =>
    administer(services, viewer, async tx => {
      await dissolveTeam(tx, id);
      await audit(tx, viewer.id, 'teamRemoved', id);
      return {};
    }),
  );
}
