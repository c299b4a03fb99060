import {useTranslation} from 'react-i18next';
import {useInstitution} from '@core/hooks';
import {Columns, Page, Stack} from '@shared/components';
import {CoreSetup} from '../components/CoreSetup';
import {CoreStatus} from '../components/CoreStatus';
import {InstitutionLinks} from '../components/InstitutionLinks';

export function InstitutionScreen() {
  const {t} = useTranslation();
  const {name} = useInstitution();

  return (
    <Page title={t('tabs.institution')} subtitle={name} wide>
      <Columns>
        <Stack>
          <CoreStatus />
          <CoreSetup />
        </Stack>
        <Stack>
          <InstitutionLinks />
        </Stack>
      </Columns>
    </Page>
  );
}
