import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Applicant} from '@vereda/domain/records/applicant';
import {useUserNames} from '@core/hooks';
import {SettingsGroup, SettingsRow} from '@shared/components';
import {useFormat} from '@shared/format';

export function PrivacyGroup({applicant}: {applicant: Applicant}) {
  const {t} = useTranslation('applicants');
  const navigation = useNavigation();
  const format = useFormat();
  const {id: applicantId, consentAt, consentBy, consentText} = applicant;
  const nameOf = useUserNames();

  return (
    <SettingsGroup
      title={t('privacy.title')}
      note={consentText && t('privacy.wording', {consentText})}>
      <SettingsRow
        icon="shield"
        tone={consentAt ? 'success' : 'neutral'}
        label={t(consentAt ? 'privacy.given' : 'privacy.notGiven')}
        help={
          consentAt
            ? [format.dateTime(consentAt), nameOf(consentBy)]
                .filter(Boolean)
                .join(' · ')
            : t('privacy.notGivenHint')
        }
      />
      <SettingsRow
        icon="eraser"
        tone="error"
        label={t('privacy.requestDeletion')}
        onPress={() => navigation.navigate('RequestDeletion', {applicantId})}
      />
    </SettingsGroup>
  );
}
