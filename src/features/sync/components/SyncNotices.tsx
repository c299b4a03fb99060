import {useTranslation} from 'react-i18next';
import {useNotices, useRecords, useSyncStatus, useWorkspace} from '@core/hooks';
import type {Notice} from '@core/records/Notices';
import {Banner} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';

/** What the user should know about their phone and its records. Usually nothing. */
export function SyncNotices() {
  const {t} = useTranslation('sync');
  const {notices, records} = useWorkspace();
  const trySaving = useTrySaving();
  const {unread, applicantIds} = useNotices();
  useRecords('applicant');
  const isClockWrong = useSyncStatus(status => status.isClockWrong);
  const isStorageFull = useSyncStatus(
    status => status.problem === 'storage_full',
  );

  const namesIn = (notice: Notice) =>
    applicantIds[notice]
      ?.flatMap(id => records.get('applicant', id)?.fullName || [])
      .join(', ');

  return (
    <>
      {isStorageFull && <Banner tone="error" message={t('storageFull')} />}
      {isClockWrong && (
        <Banner tone="warning" icon="clock-o" message={t('clockWrong')} />
      )}
      {unread.map(notice => (
        <Banner
          key={notice}
          tone={notice === 'vaultDamaged' ? 'warning' : 'info'}
          title={namesIn(notice)}
          message={t(`notices.${notice}`)}
          action={{
            label: t('dismiss'),
            onPress: () => trySaving(() => notices.dismiss(notice)),
          }}
        />
      ))}
    </>
  );
}
