import {useTranslation} from 'react-i18next';
import {mailLanguage} from '@vereda/domain/accounts/codes';
import {requestResetCode} from '@vereda/domain/accounts/auth';
import {Api} from '@core/api/Api';
import {useDevice} from '@core/hooks';

export function useSendResetCode() {
  const device = useDevice();
  const language = mailLanguage.parse(useTranslation().i18n.language);
  return (email: string) =>
    new Api(device).call(requestResetCode, {body: {email, language}});
}
