import {useTranslation} from 'react-i18next';
import {useIsOnline, useNow, useServerCommand} from '@core/hooks';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  ErrorState,
  FieldError,
  ListPage,
  LoadingState,
  useToast,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useErrorText} from '@shared/hooks/useErrorText';
import {retryFailures} from '@vereda/domain/coreBanking/wire';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {CoreSaid} from '../components/CoreSaid';
import {FailureCard} from '../components/FailureCard';
import {useFailures} from '../hooks/useCore';

export function FailuresScreen() {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const toast = useToast();
  const errorText = useErrorText();
  const now = useNow(MINUTE_MS);
  const isOnline = useIsOnline();
  const {data, error, refetch} = useFailures();
  const retry = useServerCommand(retryFailures);
  const {total = 0, failures = [], stalled} = data ?? {};
  const problem = retry.error ?? error;

  async function retryAll() {
    const reply = await retry.run({});
    if (reply) {
      toast(t('failures.retried', {count: reply.retried}));
    }
  }

  function empty() {
    if (data) {
      return (
        <EmptyState
          icon="check"
          tone="success"
          title={t('failures.none')}
          message={t('failures.noneHint')}
        />
      );
    }
    return error ? (
      <ErrorState
        offline={!isOnline}
        message={errorText(error)}
        onRetry={refetch}
      />
    ) : (
      <LoadingState />
    );
  }

  return (
    <ListPage
      title={t('failures.title')}
      subtitle={total > 0 ? t('status.failed', {count: total}) : undefined}
      items={failures}
      keyOf={({applicationId}) => applicationId}
      groupOf={({at}) => format.dayLabel(at, now)}
      renderItem={failure => <FailureCard failure={failure} />}
      onRefresh={refetch}
      empty={empty()}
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
            <FieldError error={problem ? errorText(problem) : undefined} />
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
