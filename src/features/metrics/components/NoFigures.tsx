import {useTranslation} from 'react-i18next';
import {MAX_METRICS} from '@vereda/domain/records/metricDefinition';
import {useEntry, useRecords} from '@core/hooks';
import {AppText} from '@shared/components';

/** Says why a metric's card is empty, unless its refusal says it all. */
export function NoFigures({id, hasReport}: {id: string; hasReport: boolean}) {
  const {t} = useTranslation('metrics');
  const isRefused = useEntry('metricDefinition', id)?.item?.isRefused;
  const areTooMany = useRecords('metricDefinition').length > MAX_METRICS;
  const reason = isRefused
    ? areTooMany && t('editor.tooMany', {most: MAX_METRICS})
    : t(hasReport ? 'awaitingFigures' : 'notLoaded');
  return reason ? (
    <AppText variant="meta" tone="muted">
      {reason}
    </AppText>
  ) : null;
}
