import {useTranslation} from 'react-i18next';
import {ApplicationRow} from '@features/applicants';
import {StopPin} from '@features/visits';
import {
  AppText,
  Button,
  GonePage,
  GroupLabel,
  IconButton,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {DaySummary} from '../components/DaySummary';
import {InsightList} from '../components/InsightList';
import {MapKey} from '../components/MapKey';
import {MapPage} from '../components/MapPage';
import {OutOfDate} from '../components/OutOfDate';
import {TeamVisitRow} from '../components/TeamVisitRow';
import {TrailGaps} from '../components/TrailGaps';
import {useAgentDay} from '../hooks/useAgentDay';
import {useDayMap} from '../hooks/useDayMap';

export function AgentDayScreen({route, navigation}: ScreenProps<'AgentDay'>) {
  const {t} = useTranslation('supervision');
  const {agentId} = route.params;
  const agentDay = useAgentDay(agentId, route.params.day);
  const {agent, member, progress, plan, trail, day, today, now} = agentDay;
  const map = useDayMap(agentDay);

  if (!agent) {
    return (
      <GonePage header={t('tabs.team')} icon="user" title={t('day.gone')} />
    );
  }
  const reassignDay = {
    label: t('day.reassignDay'),
    onPress: () =>
      navigation.navigate('Reassign', {
        appointmentIds: plan.upcoming.map(({id}) => id),
      }),
  };
  return (
    <MapPage
      title={agent.name}
      right={
        <IconButton
          icon="bar-chart"
          label={t('steps.seeFigures')}
          onPress={() => navigation.navigate('AgentMetrics', {agentId})}
        />
      }
      map={map}
      mapKey={map.lines.length > 0 && <MapKey lines={map.lines} />}>
      <DaySummary
        {...agentDay}
        onChangeDay={chosen => navigation.setParams({day: chosen})}
      />
      {day <= today && (
        <OutOfDate query={trail} missing={t('outOfDate.trail')} now={now} />
      )}
      <InsightList insights={member?.insights ?? []} now={now} dayShown={day} />

      <GroupLabel
        title={t('day.visits')}
        action={plan.upcoming.length > 1 ? reassignDay : undefined}
      />
      {plan.stops.map(({visit, number}) => (
        <TeamVisitRow
          key={visit.id}
          visit={visit}
          leading={<StopPin number={number} status={visit.status} />}
        />
      ))}
      {plan.stops.length === 0 && (
        <AppText tone="secondary">{t('day.noVisits')}</AppText>
      )}
      {agent.active && day >= today && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('steps.schedule')}
          onPress={() => navigation.navigate('NewAppointment', {agentId, day})}
        />
      )}

      {progress.applications.length > 0 && (
        <GroupLabel title={t('tabs.applications')} />
      )}
      {progress.applications.map(application => (
        <ApplicationRow key={application.id} application={application} />
      ))}
      {trail.data && <TrailGaps {...trail.data} />}
    </MapPage>
  );
}
