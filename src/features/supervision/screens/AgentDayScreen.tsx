import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ApplicationRow} from '@features/applicants';
import type {NoteSubject} from '@features/notes';
import {OutOfDate} from '@features/sync';
import {GonePage, GroupLabel, IconButton} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {DaySummary} from '../components/DaySummary';
import {DayVisits} from '../components/DayVisits';
import {InsightList} from '../components/InsightList';
import {MapKey} from '../components/MapKey';
import {MapPage} from '../components/MapPage';
import {ResolveSheet} from '../components/ResolveSheet';
import {TrailGaps} from '../components/TrailGaps';
import {useAgentDay} from '../hooks/useAgentDay';
import {useDayMap} from '../hooks/useDayMap';

export function AgentDayScreen({route, navigation}: ScreenProps<'AgentDay'>) {
  const {t} = useTranslation('supervision');
  const {agentId} = route.params;
  const agentDay = useAgentDay(agentId, route.params.day);
  const {name, member, progress, trail, day, today, now} = agentDay;
  const map = useDayMap(agentDay);
  const [resolving, setResolving] = useState<NoteSubject>();

  if (!name) {
    return (
      <GonePage header={t('tabs.team')} icon="user" title={t('day.gone')} />
    );
  }
  return (
    <>
      <MapPage
        title={name}
        right={
          <IconButton
            icon="bar-chart"
            label={t('steps.seeFigures')}
            onPress={() => navigation.navigate('AgentMetrics', {agentId})}
          />
        }
        map={map}
        mapKey={<MapKey lines={map.lines} />}>
        <DaySummary
          {...agentDay}
          onChangeDay={chosen => navigation.setParams({day: chosen})}
        />
        {day <= today && (
          <OutOfDate query={trail} missing={t('outOfDate.trail')} />
        )}
        <InsightList
          insights={member?.insights ?? []}
          now={now}
          dayShown={day}
          onResolve={setResolving}
        />
        <DayVisits {...agentDay} />
        {progress.applications.length > 0 && (
          <GroupLabel title={t('tabs.applications')} />
        )}
        {progress.applications.map(application => (
          <ApplicationRow key={application.id} application={application} />
        ))}
        {trail.data && <TrailGaps {...trail.data} />}
      </MapPage>
      <ResolveSheet
        subject={resolving}
        onClose={() => setResolving(undefined)}
      />
    </>
  );
}
