import type {Role, Team, User} from '@vereda/domain/records/user';
import {foldText} from '@vereda/domain/text/search';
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

const sortedBy = <Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
) =>
  items
    .map(item => ({item, text: foldText(textOf(item))}))
    .sort((a, b) => Number(a.text > b.text) - Number(a.text < b.text))
    .map(({item}) => item);

export const inNameOrder = <Named extends {name: string}>(
  records: readonly Named[],
) => sortedBy(records, ({name}) => name);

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
  return sortedBy(entries, ({user, section, teamName}) =>
    [
      SECTIONS.indexOf(section),
      teamName,
      Number(user.role === 'agent'),
      user.name,
    ].join('\0'),
  );
}
