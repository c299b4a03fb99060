import {useTranslation} from 'react-i18next';
import {useRecord, useUser} from '@core/hooks';
import {Button, Columns, GonePage, GroupLabel, Page} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {ApplicationRow} from '../components/ApplicationRow';
import {DetailsCard} from '../components/DetailsCard';
import {PrivacyGroup} from '../components/PrivacyGroup';
import {useHistory} from '../hooks/useHistory';

export function ApplicantScreen({route, navigation}: ScreenProps<'Applicant'>) {
  const {t} = useTranslation('applicants');
  const applicantId = route.params.id;
  const applicant = useRecord('applicant', applicantId);
  const history = useHistory()(applicantId);
  const isAgent = useUser().role === 'agent';

  if (!applicant || applicant.erased) {
    return (
      <GonePage
        header={t('applicant')}
        icon="user-o"
        title={t('gone')}
        message={t('goneHint')}
      />
    );
  }

  return (
    <Page
      wide
      title={t('applicant')}
      footer={
        isAgent && (
          <Button
            icon="plus"
            label={t('newApplication')}
            onPress={() => navigation.navigate('NewApplication', {applicantId})}
          />
        )
      }>
      <Columns>
        <DetailsCard applicant={applicant} />
        <>
          {history.length > 0 && <GroupLabel title={t('tabs.applications')} />}
          {history.map(application => (
            <ApplicationRow
              key={application.id}
              application={application}
              inHistory
              showAgent={!isAgent}
            />
          ))}
          <PrivacyGroup applicant={applicant} />
        </>
      </Columns>
    </Page>
  );
}
