import {useTranslation} from 'react-i18next';
import {useIsOnline} from '@core/hooks';
import {Banner} from '@shared/components';
import {useFormat} from '@shared/format';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {FiguresQuery} from '../hooks/useFigures';

/** Says when the figures are from, if they could not be brought up to date. */
export function Freshness({query}: {query: FiguresQuery}) {
  const {t} = useTranslation('metrics');
  const format = useFormat();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const {asOf, error, refetch} = query;
  if (isOnline && !error) {
    return null;
  }
  const noFigures = isOnline ? errorText(error) : t('stale.none');
  return (
    <Banner
      tone="warning"
      icon={isOnline ? undefined : 'chain-broken'}
      title={t(isOnline ? 'stale.failed' : 'states.offline')}
      message={
        asOf ? t('stale.asOf', {when: format.dateTime(asOf)}) : noFigures
      }
      action={
        isOnline ? {label: t('actions.tryAgain'), onPress: refetch} : undefined
      }
    />
  );
}
