import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {useEntry, useRecord, useRecords, useUserNames} from '@core/hooks';
import {SyncTrouble} from '@features/sync';
import {Banner, ListCard} from '@shared/components';

/** For a supervisor: whose visit it is, and any reassignment that is still on this phone. */
export function AgentCard({visit: {id, agentId}}: {visit: Appointment}) {
  const {t} = useTranslation(['appointments', 'supervision']);
  const navigation = useNavigation();
  const agent = useRecord('user', agentId);
  const order = useRecords('reassignment')
    .filter(({appointmentId}) => appointmentId === id)
    .pop();
  const item = useEntry('reassignment', order?.id ?? '')?.item;
  const nameOf = useUserNames();
  const name = nameOf(agentId);
  const next = nameOf(order?.agentId);
  return (
    <>
      {agent && name && (
        <ListCard
          icon="motorcycle"
          tone={agent.active ? 'accent' : 'error'}
          title={name}
          meta={t(
            agent.active ? 'roles.agent' : 'supervision:member.deactivated',
          )}
          onPress={() => navigation.navigate('AgentDay', {agentId})}
        />
      )}
      {next && item && !item.isRefused && (
        <Banner icon="exchange" message={t('detail.movingTo', {name: next})} />
      )}
      {order && (
        <SyncTrouble
          entity="reassignment"
          id={order.id}
          title={t('detail.notMoved')}
        />
      )}
    </>
  );
}
