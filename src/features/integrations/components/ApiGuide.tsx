import {useTranslation} from 'react-i18next';
import {useDevice} from '@core/hooks';
import {Card} from '@shared/components';
import {OPENAPI_PATH} from '@vereda/domain/integrations/readApi';
import {CodeText} from './CodeText';

export function ApiGuide() {
  const {t} = useTranslation('integrations');
  const {serverUrl} = useDevice().network;
  return (
    <Card>
      <CodeText
        label={t('keys.guide')}
        help={t('keys.guideHelp')}
        value={serverUrl + OPENAPI_PATH}
      />
    </Card>
  );
}
