import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {formatPoint} from '@vereda/domain/text/coordinates';
import {DetailRow, SettingsGroup, SettingsRow} from '@shared/components';

export function RecordFacts({application}: {application: Application}) {
  const {t} = useTranslation(['applications', 'applicants']);
  const navigation = useNavigation();
  const {applicantId, submitLat: lat, submitLng: lng} = application;
  return (
    <SettingsGroup>
      <DetailRow
        label={t('detail.version')}
        value={application.templateVersion}
      />
      <DetailRow
        label={t('detail.place')}
        value={
          lat === undefined || lng === undefined
            ? t('detail.noGps')
            : formatPoint({lat, lng})
        }
      />
      {!application.erased && (
        <SettingsRow
          icon="eraser"
          tone="error"
          label={t('applicants:privacy.requestDeletion')}
          onPress={() => navigation.navigate('RequestDeletion', {applicantId})}
        />
      )}
    </SettingsGroup>
  );
}
