import {useTranslation} from 'react-i18next';
import {activeMembers} from '@vereda/domain/accounts/roster';
import {useRecord} from '@core/hooks';
import {
  AppText,
  Button,
  Card,
  FormProblem,
  ListPage,
  MultiSelectField,
  Stack,
  TextField,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {PersonRow} from '../components/PersonRow';
import {useExpiredInvitations} from '../hooks/useExpiredInvitations';
import {useRoster} from '../hooks/useRoster';
import {useTeamForm} from '../hooks/useTeamForm';

export function TeamFormScreen({route}: ScreenProps<'TeamForm'>) {
  const {t} = useTranslation('people');
  const team = useRecord('team', route.params?.id);
  const {users, teams} = useRoster();
  const expiredIds = useExpiredInvitations();
  const {form, save, remove, error} = useTeamForm(team, teams);
  const {name, supervisorIds} = form.typed;

  const agents = team ? activeMembers(team, users).agents : [];
  const supervisors = users
    .filter(
      ({id, role, active}) =>
        role === 'supervisor' && (active || team?.supervisorIds.includes(id)),
    )
    .map(user => ({
      value: user.id,
      label: user.active ? user.name : t('team.deactivated', {name: user.name}),
    }));

  return (
    <ListPage
      title={t(route.params ? 'form.team' : 'team.new')}
      footer={
        <>
          <FormProblem error={error} />
          <Button label={t('actions.save')} onPress={save} />
        </>
      }
      before={
        <Card gap="lg">
          <TextField
            wraps
            label={t('team.name')}
            autoCapitalize="words"
            maxLength={120}
            {...form.text(
              'name',
              t(name.trim() ? 'team.nameTaken' : 'team.nameMissing'),
            )}
          />
          <MultiSelectField
            label={t('team.supervisors')}
            placeholder={t('team.noSupervisor')}
            help={t(
              supervisors.length > 0
                ? 'team.supervisorsHelp'
                : 'team.nobodyToPick',
            )}
            disabled={supervisors.length === 0}
            options={supervisors}
            value={supervisorIds}
            onChange={picked => form.change({supervisorIds: picked})}
          />
        </Card>
      }
      items={agents}
      keyOf={({id}) => id}
      groupOf={() => t('team.agentCount', {count: agents.length})}
      renderItem={user => (
        <PersonRow
          user={user}
          hasInvitationExpired={expiredIds.includes(user.id)}
        />
      )}
      empty={<></>}
      after={
        <Stack gap="lg">
          <AppText variant="meta" tone="secondary" align="center">
            {t(agents.length > 0 ? 'team.agentsHelp' : 'team.noAgents')}
          </AppText>
          {team && agents.length === 0 && (
            <Button
              variant="danger"
              icon="trash-o"
              label={t('team.remove')}
              onPress={remove}
            />
          )}
        </Stack>
      }
    />
  );
}
