import {useTranslation} from 'react-i18next';
import {useNow, useServerCommand} from '@core/hooks';
import {
  AppText,
  Awaiting,
  Button,
  Card,
  EmptyState,
  FormProblem,
  ListPage,
  useToast,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {retryFailures} from '@vereda/domain/coreBanking/wire';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {CoreSaid} from '../components/CoreSaid';
import {FailureCard} from '../components/FailureCard';
import {useConnections, useFailures} from '../hooks/useCore';

export function FailuresScreen() {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const toast = useToast();
  const now = useNow(MINUTE_MS);
  const query = useFailures();
  const {connections = []} = useConnections();
  const retry = useServerCommand(retryFailures);
  const {total = 0, failures = [], stalled} = query.data ?? {};

  async function retryAll() {
    const reply = await retry.run({});
    if (reply) {
      toast(t('failures.retried', {count: reply.retried}));
    }
  }

  return (
    <ListPage
      title={t('failures.title')}
      subtitle={total > 0 ? t('status.failed', {count: total}) : undefined}
      items={failures}
      keyOf={({applicationId}) => applicationId}
      groupOf={({at}) => format.dayLabel(at, now)}
      renderItem={failure => (
        <FailureCard failure={failure} connections={connections} />
      )}
      onRefresh={query.refetch}
      empty={
        <Awaiting query={query}>
          <EmptyState
            icon="check"
            tone="success"
            title={t('failures.none')}
            message={t('failures.noneHint')}
          />
        </Awaiting>
      }
      before={
        stalled && (
          <Card title={t('status.stalled', {count: stalled.count})}>
            <AppText>{t('status.stalledHint')}</AppText>
            <CoreSaid detail={stalled.detail} />
          </Card>
        )
      }
      after={
        total > failures.length && (
          <AppText variant="meta" tone="secondary" align="center">
            {t('failures.older', {count: total - failures.length})}
          </AppText>
        )
      }
      footer={
        total > 0 && (
          <>
            <FormProblem error={retry.error ?? query.error} />
            <Button
              icon="refresh"
              label={t('failures.retryAll')}
              onPress={retryAll}
            />
          </>
        )
      }
    />
  );
}
