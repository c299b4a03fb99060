import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {ApplicationRow} from '@features/applicants';
import {SyncBadge} from '@features/sync';
import {ListPage, OptionsSheet, SegmentedControl} from '@shared/components';
import {useFormat} from '@shared/format';
import type {ScreenProps} from '@shared/types/navigation';
import {EmptyQueue} from '../components/EmptyQueue';
import {QueueFilters} from '../components/QueueFilters';
import {TeamVisitRow} from '../components/TeamVisitRow';
import {useQueue} from '../hooks/useQueue';
import {useAgents} from '../hooks/useTeam';
import type {QueueItem} from '../services/queue';

const renderItem = ({record}: QueueItem) =>
  'answers' in record ? (
    <ApplicationRow application={record} showAgent />
  ) : (
    <TeamVisitRow visit={record} showAgent />
  );

export function QueueScreen({navigation}: ScreenProps<'Queue'>) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  const {sync} = useWorkspace();
  const agents = useAgents().active;
  const queue = useQueue();
  const [isScheduling, setIsScheduling] = useState(false);
  const {kind, agentId} = queue.filter;

  function scheduleFor(chosenId: string | undefined) {
    setIsScheduling(!chosenId);
    if (chosenId) {
      navigation.navigate('NewAppointment', {agentId: chosenId});
    }
  }
  const schedule = {
    label: t('steps.schedule'),
    onPress: () => scheduleFor(agents.find(({id}) => id === agentId)?.id),
  };

  return (
    <>
      <ListPage
        paired
        title={t('tabs.queue')}
        right={<SyncBadge />}
        toolbar={
          <SegmentedControl
            label={t('queue.kind')}
            options={[
              {value: 'application', label: t('tabs.applications')},
              {value: 'appointment', label: t('tabs.appointments')},
            ]}
            value={kind}
            onChange={chosen => queue.change({kind: chosen, tag: 'all'})}
          />
        }
        action={
          kind === 'appointment' && agents.length > 0 ? schedule : undefined
        }
        before={!queue.isEmpty && <QueueFilters queue={queue} />}
        items={queue.items}
        keyOf={({record}) => record.id}
        groupOf={({day}) => format.dayLabel(day, queue.now)}
        renderItem={renderItem}
        onRefresh={() => sync.run()}
        empty={<EmptyQueue queue={queue} />}
      />
      {isScheduling && (
        <OptionsSheet
          title={t('queue.scheduleFor')}
          options={agents.map(({id, name, invited}) => ({
            value: id,
            label: name,
            description: invited ? t('member.invited') : undefined,
          }))}
          isSelected={() => false}
          onPick={scheduleFor}
          onClose={() => setIsScheduling(false)}
        />
      )}
    </>
  );
}
