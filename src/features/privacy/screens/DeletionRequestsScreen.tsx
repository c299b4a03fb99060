import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {EmptyState, ListPage} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {RequestCard} from '../components/RequestCard';
import {useRequests} from '../hooks/useRequests';

export function DeletionRequestsScreen({
  navigation,
}: ScreenProps<'DeletionRequests'>) {
  const {t} = useTranslation('privacy');
  const {sync} = useWorkspace();
  const requests = useRequests();
  const longestWaiting = requests.filter(({closedAt}) => !closedAt).reverse();
  const add = {
    icon: 'plus',
    label: t('new.title'),
    onPress: () => navigation.navigate('NewDeletionRequest'),
  } as const;

  return (
    <ListPage
      title={t('inbox.title')}
      items={[...longestWaiting, ...requests.filter(({closedAt}) => closedAt)]}
      keyOf={({id}) => id}
      groupOf={({closedAt}) => t(closedAt ? 'inbox.closed' : 'inbox.open')}
      renderItem={request => (
        <RequestCard
          request={request}
          onPress={() =>
            navigation.navigate('DeletionRequest', {id: request.id})
          }
        />
      )}
      onRefresh={() => sync.syncNow()}
      action={requests.length > 0 ? add : undefined}
      empty={
        <EmptyState
          icon="eraser"
          title={t('inbox.empty')}
          message={t('inbox.emptyHint')}
          action={add}
        />
      }
    />
  );
}
