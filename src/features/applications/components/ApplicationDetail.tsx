import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {formatPoint} from '@vereda/domain/text/coordinates';
import {useRecord, useUser} from '@core/hooks';
import {ApplicantCard} from '@features/applicants';
import {AnswersSummary} from '@features/forms';
import {Notes} from '@features/notes';
import {SyncTrouble} from '@features/sync';
import {
  Banner,
  DetailRow,
  GroupLabel,
  Page,
  Row,
  SettingsGroup,
  SettingsRow,
  Stack,
} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {useStanding} from '../hooks/useStanding';
import {labelledFiles} from '../services/files';
import {AttachmentsCard} from './AttachmentsCard';
import {DecisionCard} from './DecisionCard';
import {LostFile} from './LostFile';
import {TimelineCard} from './TimelineCard';

export function ApplicationDetail({application}: {application: Application}) {
  const {t} = useTranslation(['applications', 'applicants']);
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const {
    id,
    applicantId,
    answers,
    submitLat: lat,
    submitLng: lng,
  } = application;
  const isOwn = useUser().id === application.agentId;
  const applicant = useRecord('applicant', applicantId);
  const product = useRecord('product', application.productId);
  const template = useRecord('formTemplate', application.templateId);
  const standing = useStanding(application);
  const files = template ? labelledFiles(template, application) : [];
  const lost = files.filter(({file}) => standing.lostIds.includes(file.id));
  const Columns = isTablet ? Row : Stack;

  return (
    <Page
      wide={isTablet}
      title={applicant?.fullName || t('detail.title')}
      subtitle={product?.name}>
      <Columns gap="lg" align={isTablet ? 'flex-start' : 'stretch'}>
        <Stack fill={isTablet}>
          <DecisionCard
            application={application}
            standing={standing}
            isOwn={isOwn}
          />
          {lost.map(each => (
            <LostFile key={each.file.id} {...each} />
          ))}
          {!standing.refusal && lost.length === 0 && (
            <SyncTrouble entity="application" id={id} />
          )}
          {application.duplicateId && !isOwn && (
            <Banner
              tone="warning"
              icon="clone"
              title={t('detail.duplicateId')}
              message={t('detail.duplicateIdHint')}
            />
          )}
          <ApplicantCard applicant={applicant} />
          <TimelineCard application={application} />
        </Stack>

        <Stack fill={isTablet}>
          {template && (
            <>
              {!isTablet && <GroupLabel title={t('detail.answers')} />}
              <AnswersSummary template={template} answers={answers} />
              <AttachmentsCard
                listed={files.filter(each => !lost.includes(each))}
                isOwn={isOwn}
              />
            </>
          )}
          {!standing.refusal && (
            <Notes subjectType="application" subjectId={id} />
          )}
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
            {applicant && !applicant.erased && (
              <SettingsRow
                icon="eraser"
                tone="error"
                label={t('applicants:privacy.requestDeletion')}
                onPress={() =>
                  navigation.navigate('RequestDeletion', {applicantId})
                }
              />
            )}
          </SettingsGroup>
        </Stack>
      </Columns>
    </Page>
  );
}
