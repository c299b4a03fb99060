import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow, useRecords} from '@core/hooks';
import {ApplicationRow, newestFirst} from '@features/applicants';
import {EmptyState, ListPage} from '@shared/components';
import {useFormat} from '@shared/format';
import type {ScreenProps} from '@shared/types/navigation';

/** The team's failed or referred applications, from the one that has waited longest. */
export function WaitingScreen({route}: ScreenProps<'Waiting'>) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const waiting = useRecords('application').filter(
    ({status, replacedBy}) => status === route.params.status && !replacedBy,
  );
  return (
    <ListPage
      paired
      title={t(`waiting.${route.params.status}`)}
      subtitle={t('waiting.order')}
      items={newestFirst(waiting, ({updatedAt}) => updatedAt).reverse()}
      keyOf={({id}) => id}
      groupOf={({updatedAt}) => format.dayLabel(updatedAt, now)}
      renderItem={application => (
        <ApplicationRow application={application} showAgent />
      )}
      empty={
        <EmptyState icon="check" tone="success" title={t('waiting.none')} />
      }
    />
  );
}
