import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useIsOnline, useNow} from '@core/hooks';
import {Banner} from '@shared/components';
import {useFormat} from '@shared/format';
import {useErrorText} from '@shared/hooks/useErrorText';

interface OutOfDateProps {
  query: {error: unknown; asOf?: string; refetch: () => unknown};
  /** Says what cannot be shown with no connection and no earlier answer. */
  missing?: string;
}

/** Says so when the server could not be asked, and how old its last answer is. */
export function OutOfDate({query, missing = ''}: OutOfDateProps) {
  const {t} = useTranslation('sync');
  const format = useFormat();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const {error, asOf, refetch} = query;
  const age = asOf && t('lastUpdated', {ago: format.relative(asOf, now)});

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="chain-broken"
        message={`${t('states.offline')}. ${age ?? missing}`}
      />
    );
  }
  return error ? (
    <Banner
      tone="warning"
      message={[errorText(error), age].filter(Boolean).join(' ')}
      action={{label: t('actions.tryAgain'), onPress: refetch}}
    />
  ) : null;
}
