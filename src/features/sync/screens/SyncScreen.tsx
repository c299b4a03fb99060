import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow, useTracking, useWorkspace} from '@core/hooks';
import {needsAttention} from '@core/sync/delivery';
import {
  AppText,
  Banner,
  Button,
  Card,
  DetailRow,
  Divider,
  IconTile,
  ListPage,
  Row,
  Stack,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useErrorText} from '@shared/hooks/useErrorText';
import {SyncNotices} from '../components/SyncNotices';
import {UnsentCard} from '../components/UnsentCard';
import {useSyncState} from '../hooks/useSyncState';

export function SyncScreen() {
  const {t} = useTranslation('sync');
  const errorText = useErrorText();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const {sync} = useWorkspace();
  const {status, work, state, look} = useSyncState();
  const unsentPings = useTracking('unsentPings');
  const {isOnline, lastSyncedAt, problem} = status;

  const troubledFirst = [...work].sort(
    (a, b) =>
      Number(needsAttention(b.delivery)) - Number(needsAttention(a.delivery)),
  );

  return (
    <ListPage
      title={t('title')}
      items={troubledFirst}
      keyOf={({entity, id}) => entity + id}
      groupOf={() => t('onlyHere')}
      renderItem={unsent => <UnsentCard work={unsent} />}
      empty={<></>}
      footer={
        <Button
          icon="refresh"
          label={t('syncNow')}
          onPress={() => sync.syncNow()}
        />
      }
      before={
        <>
          <Card gap="md">
            <Row gap="md" align="flex-start">
              <IconTile {...look} />
              <Stack gap="xxs" fill>
                <AppText variant="title">{t(`headline.${state}`)}</AppText>
                <AppText variant="meta" tone="secondary">
                  {t(`advice.${state}`)}
                </AppText>
              </Stack>
            </Row>
            <Stack gap="none">
              <Divider />
              {lastSyncedAt ? (
                <DetailRow
                  label={t('lastSync')}
                  value={format.relative(lastSyncedAt, now)}
                />
              ) : null}
              <DetailRow
                label={t('nextSync')}
                value={t(isOnline ? 'withinAMinute' : 'whenSignalReturns')}
              />
              {unsentPings > 0 && (
                <DetailRow
                  label={t('unsentPings')}
                  value={format.number(unsentPings)}
                />
              )}
            </Stack>
            {isOnline && problem && problem !== 'storage_full' && (
              <Banner tone="warning" message={errorText(problem)} />
            )}
          </Card>
          <SyncNotices />
        </>
      }
    />
  );
}
