import {useTranslation} from 'react-i18next';
import {useInstitution} from '@core/hooks';
import {Page, Row, Stack} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {CoreSetup} from '../components/CoreSetup';
import {CoreStatus} from '../components/CoreStatus';
import {InstitutionLinks} from '../components/InstitutionLinks';

export function InstitutionScreen() {
  const {t} = useTranslation();
  const {name} = useInstitution();
  const isTablet = useIsTablet();
  const Columns = isTablet ? Row : Stack;

  return (
    <Page title={t('tabs.institution')} subtitle={name} wide>
      <Columns gap={isTablet ? 'xl' : 'md'} align="stretch">
        <Stack gap="md" fill={isTablet}>
          <CoreStatus />
          <CoreSetup />
        </Stack>
        <Stack gap="md" fill={isTablet}>
          <InstitutionLinks />
        </Stack>
      </Columns>
    </Page>
  );
}
