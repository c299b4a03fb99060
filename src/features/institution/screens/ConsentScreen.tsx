import {useTranslation} from 'react-i18next';
import {useInstitution} from '@core/hooks';
import {Banner, Card, TextField} from '@shared/components';
import {readWith, useForm} from '@shared/hooks/useForm';
import {institutionSchema} from '@vereda/domain/records/institution';
import {SettingsPage} from '../components/SettingsPage';

const consentSchema = institutionSchema.pick({consentText: true});

export function ConsentScreen() {
  const {t} = useTranslation('institution');
  const {consentText, unchosen} = useInstitution();
  const isSuggested = unchosen?.includes('consentText');
  const form = useForm(
    {consentText: isSuggested ? t('consent.suggestion') : consentText},
    typed => readWith(consentSchema, typed),
  );

  return (
    <SettingsPage title={t('links.ConsentWording.label')} form={form}>
      <Card>
        <TextField
          label={t('consent.label')}
          help={t('consent.help')}
          multiline
          numberOfLines={9}
          {...form.text('consentText', t('consent.needed'))}
        />
      </Card>
      <Banner message={t(isSuggested ? 'consent.suggested' : 'consent.kept')} />
    </SettingsPage>
  );
}
