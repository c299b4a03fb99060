import {useTranslation} from 'react-i18next';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';
import {useIsOnline} from '@core/hooks';
import {AppText, GroupLabel, LoadingState} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {MetricEditor} from '../../hooks/useMetricEditor';
import {usePreview} from '../../hooks/usePreview';
import {MetricCard} from '../MetricCard';
import {MetricFiguresView} from '../MetricFiguresView';

function LiveFigures({definition}: {definition: MetricDefinition}) {
  const errorText = useErrorText();
  const {report, error} = usePreview(definition);
  const figures = report?.metrics[0];
  if (error) {
    return <AppText tone="secondary">{errorText(error)}</AppText>;
  }
  return figures ? (
    <MetricFiguresView figures={figures} report={report} />
  ) : (
    <LoadingState />
  );
}

export function MetricPreview({editor}: {editor: MetricEditor}) {
  const {t} = useTranslation('metrics');
  const isOnline = useIsOnline();
  const {definition, canPreview} = editor;
  return (
    <>
      <GroupLabel title={t('preview.title')} />
      <MetricCard name={definition.name || t('editor.new')}>
        {isOnline && canPreview ? (
          <LiveFigures definition={definition} />
        ) : (
          <AppText tone="secondary">
            {t(isOnline ? 'preview.incomplete' : 'preview.offline')}
          </AppText>
        )}
      </MetricCard>
    </>
  );
}
