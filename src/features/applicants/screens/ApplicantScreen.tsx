import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecord, useUser} from '@core/hooks';
import {
  AppText,
  Avatar,
  Button,
  Card,
  DetailRow,
  Divider,
  GonePage,
  GroupLabel,
  Page,
  Row,
  SettingsGroup,
  SettingsRow,
  Stack,
  useToast,
} from '@shared/components';
import {useFormat} from '@shared/format';
import type {ScreenProps} from '@shared/types/navigation';
import {ApplicationRow} from '../components/ApplicationRow';
import {CallButton} from '../components/CallButton';
import {DetailsSheet} from '../components/DetailsSheet';
import {useHistory} from '../hooks/useHistory';
import {useMayEditApplicants} from '../hooks/useMayEditApplicants';

const LISTED = ['idNumber', 'phone', 'address'] as const;

export function ApplicantScreen({route, navigation}: ScreenProps<'Applicant'>) {
  const {t} = useTranslation('applicants');
  const format = useFormat();
  const toast = useToast();
  const applicantId = route.params.id;
  const applicant = useRecord('applicant', applicantId);
  const history = useHistory()(applicantId);
  const isAgent = useUser().role === 'agent';
  const mayEdit = useMayEditApplicants();
  const witness = useRecord('user', applicant?.consentBy);
  const [isCorrecting, setIsCorrecting] = useState(false);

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
      <Card>
        <Row gap="md">
          <Avatar name={applicant.fullName} size={48} />
          <Stack fill>
            <AppText variant="header">{applicant.fullName}</AppText>
          </Stack>
          {applicant.phone ? <CallButton applicant={applicant} /> : null}
        </Row>
        <Stack gap="none">
          {LISTED.filter(key => applicant[key]).map(key => (
            <Stack key={key} gap="none">
              <Divider />
              <DetailRow label={t(`fields.${key}`)} value={applicant[key]} />
            </Stack>
          ))}
          {mayEdit && (
            <Button
              compact
              variant="secondary"
              icon="pencil"
              label={t('details.correct')}
              onPress={() => setIsCorrecting(true)}
            />
          )}
        </Stack>
      </Card>

      {history.length > 0 && <GroupLabel title={t('tabs.applications')} />}
      {history.map(application => (
        <ApplicationRow
          key={application.id}
          application={application}
          inHistory
          showAgent={!isAgent}
        />
      ))}

      <SettingsGroup title={t('privacy.title')} note={applicant.consentText}>
        <SettingsRow
          icon="shield"
          tone={applicant.consentAt ? 'success' : 'neutral'}
          label={t(applicant.consentAt ? 'privacy.given' : 'privacy.notGiven')}
          help={
            applicant.consentAt
              ? [format.dateTime(applicant.consentAt), witness?.name]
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

      {isCorrecting && (
        <DetailsSheet
          applicant={applicant}
          onDone={() => {
            setIsCorrecting(false);
            toast(t('states.saved'));
          }}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Page>
  );
}
