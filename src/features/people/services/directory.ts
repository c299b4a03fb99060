import type {Role, Team, User} from '@vereda/domain/records/user';
import {byName} from '@vereda/domain/text/order';
import type {Tone} from '@shared/constants/theme';

const ROLE_TONES: Record<Role, Tone> = {
  agent: 'info',
  supervisor: 'success',
  admin: 'accent',
};

export const toneOf = ({active, role}: User) =>
  active ? ROLE_TONES[role] : 'neutral';

const SECTIONS = ['administrators', 'noTeam', 'team', 'deactivated'] as const;

function sectionOf({active, role, teamId}: User): (typeof SECTIONS)[number] {
  if (!active) {
    return 'deactivated';
  }
  if (role === 'admin') {
    return 'administrators';
  }
  return teamId ? 'team' : 'noTeam';
}

/** Everyone but the erased, by section and team, with supervisors ahead of their agents. */
export function directoryOf(users: readonly User[], teams: readonly Team[]) {
  const teamNames = new Map(teams.map(({id, name}) => [id, name]));
  const entries = users
    .filter(user => !user.erased)
    .map(user => ({
      user,
      section: sectionOf(user),
      teamName: teamNames.get(user.teamId ?? '') ?? '',
    }));
  return entries.sort(
    (a, b) =>
      SECTIONS.indexOf(a.section) - SECTIONS.indexOf(b.section) ||
      byName({name: a.teamName}, {name: b.teamName}) ||
      Number(a.user.role === 'agent') - Number(b.user.role === 'agent') ||
      byName(a.user, b.user),
  );
}
