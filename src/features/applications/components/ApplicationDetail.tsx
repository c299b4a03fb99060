import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {useRecord, useUser} from '@core/hooks';
import {ApplicantCard} from '@features/applicants';
import {AnswersSummary} from '@features/forms';
import {Notes} from '@features/notes';
import {SyncTrouble} from '@features/sync';
import {Banner, GroupLabel, Page, Row, Stack} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {useStanding} from '../hooks/useStanding';
import {labelledFiles} from '../services/files';
import {AttachmentsCard} from './AttachmentsCard';
import {DecisionCard} from './DecisionCard';
import {LostFile} from './LostFile';
import {RecordFacts} from './RecordFacts';
import {TimelineCard} from './TimelineCard';

export function ApplicationDetail({application}: {application: Application}) {
  const {t} = useTranslation('applications');
  const isTablet = useIsTablet();
  const {id} = application;
  const isOwn = useUser().id === application.agentId;
  const applicant = useRecord('applicant', application.applicantId);
  const product = useRecord('product', application.productId);
  const template = useRecord('formTemplate', application.templateId);
  const standing = useStanding(application);
  const files = template ? labelledFiles(template, application) : [];
  const lost = files.filter(({file}) => standing.lostIds.includes(file.id));

  const answers = template && (
    <>
      {!isTablet && <GroupLabel title={t('detail.answers')} />}
      <AnswersSummary template={template} answers={application.answers} />
      <AttachmentsCard
        listed={files.filter(each => !lost.includes(each))}
        isOwn={isOwn}
      />
    </>
  );

  return (
    <Page
      wide={isTablet}
      title={applicant?.fullName || t('detail.title')}
      subtitle={product?.name}>
      <Row gap="lg" align="flex-start">
        <Stack fill>
          {lost.map(each => (
            <LostFile key={each.file.id} {...each} />
          ))}
          <DecisionCard
            application={application}
            standing={standing}
            isOwn={isOwn}
          />
          {!standing.refusal && lost.length === 0 && (
            <SyncTrouble entity="application" id={id} />
          )}
          {application.duplicateId && (
            <Banner
              tone="warning"
              icon="flag"
              title={t('detail.duplicateId')}
              message={t('detail.duplicateIdHint')}
            />
          )}
          <ApplicantCard applicant={applicant} />
          <TimelineCard
            application={application}
            isRefused={Boolean(standing.refusal)}
          />
          {!isTablet && answers}
          {!standing.refusal && (
            <Notes subjectType="application" subjectId={id} />
          )}
          <RecordFacts application={application} />
        </Stack>
        {isTablet && <Stack fill>{answers}</Stack>}
      </Row>
    </Page>
  );
}
