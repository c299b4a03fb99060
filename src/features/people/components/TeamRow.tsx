import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {activeMembers} from '@vereda/domain/accounts/roster';
import type {Team, User} from '@vereda/domain/records/user';
import {ListCard, Pill} from '@shared/components';

export function TeamRow({team, users}: {team: Team; users: User[]}) {
  const {t} = useTranslation('people');
  const navigation = useNavigation();
  const {agents, supervisors} = activeMembers(team, users);
  return (
    <ListCard
      icon="users"
      title={team.name}
      meta={[
        t('team.agentCount', {count: agents.length}),
        ...supervisors.map(({name}) => name),
      ].join(' · ')}
      pill={
        supervisors.length === 0 && (
          <Pill
            tone="warning"
            icon="exclamation-triangle"
            label={t('team.noSupervisor')}
          />
        )
      }
      onPress={() => navigation.navigate('TeamForm', {id: team.id})}
    />
  );
}
