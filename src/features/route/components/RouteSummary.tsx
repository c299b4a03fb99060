import {useTranslation} from 'react-i18next';
import {visitEnd} from '@vereda/domain/visits/overlap';
import {useIsOnline} from '@core/hooks';
import {useDirections, type DayRoute} from '@features/visits';
import {AppText, Banner, Button, Row, Stack} from '@shared/components';
import {useFormat} from '@shared/format';
import type {Optimizer} from '../hooks/useOptimize';

interface RouteSummaryProps extends Optimizer {
  day: DayRoute;
}

export function RouteSummary({day, outcome, optimize}: RouteSummaryProps) {
  const {t} = useTranslation('route');
  const format = useFormat();
  const isOnline = useIsOnline();
  const navigateTo = useDirections();
  const {stops, totalDistanceM, order} = day;
  const [next] = stops;
  const last = stops[stops.length - 1];
  if (!next || !last) {
    return null;
  }
  const doneAt = visitEnd({...last.visit, start: last.eta});

  return (
    <>
      <Stack gap="none">
        <AppText role="heading" variant="header">
          {t('stops', {count: stops.length})}
          {totalDistanceM > 0 && ` · ${format.distance(totalDistanceM)}`}
        </AppText>
        <AppText variant="meta" tone="secondary">
          {t(`order.${order}`, {time: format.time(doneAt)})}
        </AppText>
      </Stack>
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          icon="magic"
          label={t('optimize')}
          onPress={optimize}
        />
        <Button
          fill
          compact
          icon="location-arrow"
          label={t('navigate')}
          onPress={() => navigateTo(next.visit)}
        />
      </Row>
      {!isOnline && (
        <Banner tone="warning" icon="chain-broken" message={t('offline')} />
      )}
      {isOnline && outcome && (
        <Banner
          tone={outcome.kind === 'failed' ? 'warning' : 'success'}
          message={t(`outcome.${outcome.kind}`, {
            distance: format.distance(outcome.savedM),
          })}
        />
      )}
    </>
  );
}
