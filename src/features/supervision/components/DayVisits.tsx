import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StopPin} from '@features/visits';
import {Button, GroupLabel} from '@shared/components';
import type {AgentDay} from '../hooks/useAgentDay';
import {GroupHint} from './GroupHint';
import {TeamVisitRow} from './TeamVisitRow';

export function DayVisits({agent, plan, day, today}: AgentDay) {
  const {t} = useTranslation('supervision');
  const {navigate} = useNavigation();
  const appointmentIds = plan.upcoming.map(({id}) => id);
  const reassignDay = {
    label: t('day.reassignDay'),
    onPress: () => navigate('Reassign', {appointmentIds}),
  };

  return (
    <>
      <GroupLabel
        title={t('day.visits')}
        action={appointmentIds.length > 1 ? reassignDay : undefined}
      />
      {plan.stops.map(({visit, number}) => (
        <TeamVisitRow
          key={visit.id}
          visit={visit}
          leading={<StopPin number={number} status={visit.status} />}
        />
      ))}
      {plan.stops.length === 0 && <GroupHint>{t('day.noVisits')}</GroupHint>}
      {agent?.active && day >= today && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('steps.schedule')}
          onPress={() => navigate('NewAppointment', {agentId: agent.id, day})}
        />
      )}
    </>
  );
}
