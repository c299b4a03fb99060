import {useTranslation} from 'react-i18next';
import {mailLanguage} from '@vereda/domain/accounts/codes';
import {
  changeUser,
  inviteUser,
  type UserDetails,
} from '@vereda/domain/accounts/wire';
import type {Role, Team, User} from '@vereda/domain/records/user';
import {useServerCommand} from '@core/hooks';
import {readWith, useForm} from '@shared/hooks/useForm';

export const NO_TEAM = 'none';

const ifNew = <Value>(now: Value, before: Value) =>
  now === before ? undefined : now;

/** Leaves out the rest, so that a colleague's change of a moment ago is not undone. */
const changesTo = (user: User, {name, email, role, teamId}: UserDetails) => ({
  name: ifNew(name, user.name),
  email: ifNew(email, user.email),
  role: ifNew(role, user.role),
  teamId: ifNew(teamId, user.teamId ?? null),
});

/** Invites someone, or changes the user that it is given. */
export function usePersonForm(
  user: User | undefined,
  teams: Team[],
  newRole: Role = 'agent',
) {
  const {t, i18n} = useTranslation('people');
  const invite = useServerCommand(inviteUser);
  const change = useServerCommand(changeUser);
  const obviousTeamId =
    teams.length > 1 ? undefined : (teams[0]?.id ?? NO_TEAM);

  const form = useForm(
    {
      name: user?.name ?? '',
      email: user?.email ?? '',
      role: user?.role ?? newRole,
      teamId: user ? (user.teamId ?? NO_TEAM) : obviousTeamId,
      language: mailLanguage.parse(i18n.language),
    },
    ({teamId = '', ...typed}) =>
      readWith(inviteUser.body, {
        ...typed,
        teamId: typed.role === 'admin' || teamId === NO_TEAM ? null : teamId,
      }),
  );

  async function save() {
    const body = form.check();
    const saved =
      body &&
      (await (user
        ? change.run({params: {id: user.id}, body: changesTo(user, body)})
        : invite.run({body})));
    if (saved) {
      form.leave(t(user ? 'states.saved' : 'invitation.sent'));
    }
    return Boolean(saved);
  }

  return {form, save, error: invite.error ?? change.error};
}
