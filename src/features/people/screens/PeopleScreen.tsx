import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchMatcher} from '@vereda/domain/text/search';
import {useWorkspace} from '@core/hooks';
import {
  EmptyState,
  ListPage,
  NoMatches,
  SearchField,
  SegmentedControl,
  type Action,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {PersonRow} from '../components/PersonRow';
import {TeamRow} from '../components/TeamRow';
import {useExpiredInvitations} from '../hooks/useExpiredInvitations';
import {useRoster} from '../hooks/useRoster';
import {directoryOf} from '../services/directory';

const VIEWS = ['users', 'teams'] as const;

export function PeopleScreen({navigation}: ScreenProps<'People'>) {
  const {t} = useTranslation('people');
  const {sync} = useWorkspace();
  const {users, teams} = useRoster();
  const expiredIds = useExpiredInvitations();
  const directory = useMemo(() => directoryOf(users, teams), [users, teams]);
  const [view, setView] = useState<(typeof VIEWS)[number]>('users');
  const [query, setQuery] = useState('');
  const matches = searchMatcher(query);

  const newTeam: Action = {
    label: t('team.new'),
    icon: 'plus',
    onPress: () => navigation.navigate('TeamForm'),
  };
  const page = {
    title: t('tabs.people'),
    paired: true,
    onRefresh: () => sync.syncNow(),
    toolbar: (
      <SegmentedControl
        label={t('tabs.people')}
        options={VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
        value={view}
        onChange={picked => {
          setView(picked);
          setQuery('');
        }}
      />
    ),
    before: (view === 'users' ? directory : teams).length > 1 && (
      <SearchField
        label={t(`search.${view}`)}
        value={query}
        onChangeText={setQuery}
      />
    ),
  };
  const noTeams = teams.length === 0 && (
    <EmptyState
      icon="users"
      title={t('noTeams.title')}
      message={t('noTeams.message')}
      action={{...newTeam, label: t('noTeams.action')}}
    />
  );

  return view === 'teams' ? (
    <ListPage
      {...page}
      items={teams.filter(({name}) => matches(name))}
      keyOf={({id}) => id}
      renderItem={team => <TeamRow team={team} users={users} />}
      empty={noTeams || <NoMatches />}
      action={newTeam}
    />
  ) : (
    <ListPage
      {...page}
      items={directory.filter(({user, teamName}) =>
        matches(user.name, user.email, teamName),
      )}
      keyOf={({user}) => user.id}
      groupOf={({section, teamName}) =>
        section === 'team' ? teamName : t(`sections.${section}`)
      }
      renderItem={({user}) => (
        <PersonRow
          user={user}
          hasInvitationExpired={expiredIds.includes(user.id)}
        />
      )}
      empty={<NoMatches />}
      after={!query && noTeams}
      action={{
        label: t('form.inviteTitle'),
        icon: 'user-plus',
        onPress: () => navigation.navigate('PersonForm'),
      }}
    />
  );
}
