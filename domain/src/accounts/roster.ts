import type {Team, User} from '../records/user';

/** An invited administrator may never accept, so they do not count. */
export const canAdminister = ({role, active, invited}: User) =>
  role === 'admin' && active && !invited;

export const isLastAdministrator = (user: User, users: readonly User[]) =>
  canAdminister(user) &&
  !users.some(other => other.id !== user.id && canAdminister(other));

export const teamsOf = (user: User, teams: readonly Team[]) =>
  teams.filter(
    ({id, supervisorIds}) =>
      id === user.teamId || supervisorIds.includes(user.id),
  );

export function activeMembers(team: Team, users: readonly User[]) {
  const active = users.filter(user => user.active);
  return {
    agents: active.filter(
      ({role, teamId}) => role === 'agent' && teamId === team.id,
    ),
    supervisors: active.filter(({id}) => team.supervisorIds.includes(id)),
  };
}

/** The teams whose agents nobody would follow without this supervisor. */
export const teamsRelyingOn = (
  user: User,
  teams: readonly Team[],
  users: readonly User[],
) =>
  teams
    .filter(team => team.supervisorIds.includes(user.id))
    .filter(team => {
      const {agents, supervisors} = activeMembers(team, users);
      return agents.length > 0 && supervisors.every(({id}) => id === user.id);
    });
