import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {useRecord, useUser} from '@core/hooks';
import {ApplicantCard} from '@features/applicants';
import {AnswersSummary} from '@features/forms';
import {Notes} from '@features/notes';
import {SyncTrouble} from '@features/sync';
import {Banner, Columns, Page} from '@shared/components';
import {useStanding} from '../hooks/useStanding';
import {labelledFiles} from '../services/files';
import {AttachmentsCard} from './AttachmentsCard';
import {DecisionCard} from './DecisionCard';
import {LostFiles} from './LostFiles';
import {RecordFacts} from './RecordFacts';
import {TimelineCard} from './TimelineCard';

export function ApplicationDetail({application}: {application: Application}) {
  const {t} = useTranslation('applications');
  const {id} = application;
  const isOwn = useUser().id === application.agentId;
  const applicant = useRecord('applicant', application.applicantId);
  const product = useRecord('product', application.productId);
  const template = useRecord('formTemplate', application.templateId);
  const standing = useStanding(application);
  const files = template ? labelledFiles(template, application) : [];
  const lost = files.filter(({file}) => standing.lostIds.includes(file.id));

  return (
    <Page
      wide
      title={applicant?.fullName || t('detail.title')}
      subtitle={product?.name}>
      <Columns>
        <>
          {lost.length > 0 && <LostFiles lost={lost} />}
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
          {!standing.refusal && (
            <Notes subjectType="application" subjectId={id} />
          )}
        </>
        <>
          {template && (
            <AnswersSummary template={template} answers={application.answers} />
          )}
          <AttachmentsCard
            listed={files.filter(each => !lost.includes(each))}
            isOwn={isOwn}
          />
          <RecordFacts application={application} />
        </>
      </Columns>
    </Page>
  );
}
