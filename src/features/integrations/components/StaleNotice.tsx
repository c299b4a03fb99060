import {useTranslation} from 'react-i18next';
import {Banner} from '@shared/components';
import {useFormat} from '@shared/format';

interface StaleNoticeProps {
  query: {asOf?: string; error: unknown};
}

export function StaleNotice({query: {asOf, error}}: StaleNoticeProps) {
  const {t} = useTranslation('integrations');
  const format = useFormat();
  return error && asOf ? (
    <Banner
      tone="warning"
      icon="chain-broken"
      message={t('stale', {time: format.time(asOf)})}
    />
  ) : null;
}
