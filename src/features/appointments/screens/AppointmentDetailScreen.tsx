import {useTranslation} from 'react-i18next';
import {isClosed, isUpcoming} from '@vereda/domain/visits/steps';
import {useRecord, useUser} from '@core/hooks';
import {ApplicantCard} from '@features/applicants';
import {Notes} from '@features/notes';
import {SyncTrouble} from '@features/sync';
import {LocationWarning} from '@features/visits';
import {Columns, Page} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {AgentCard} from '../components/AgentCard';
import {MainStep} from '../components/MainStep';
import {PlaceCard} from '../components/PlaceCard';
import {VisitActions} from '../components/VisitActions';
import {VisitApplications} from '../components/VisitApplications';
import {VisitGone} from '../components/VisitGone';
import {VisitHistory} from '../components/VisitHistory';
import {VisitSummary} from '../components/VisitSummary';

export function AppointmentDetailScreen({
  route,
}: ScreenProps<'AppointmentDetail'>) {
  const {t} = useTranslation('appointments');
  const isAgent = useUser().role === 'agent';
  const visit = useRecord('appointment', route.params.id);
  const applicant = useRecord('applicant', visit?.applicantId);
  if (!visit) {
    return <VisitGone />;
  }
  const {id, status} = visit;
  const hasMainStep = isAgent ? !isClosed(status) : isUpcoming(status);

  return (
    <Page
      wide
      title={t('visit')}
      footer={hasMainStep && <MainStep visit={visit} />}>
      <SyncTrouble entity="appointment" id={id} />
      <Columns>
        <>
          <VisitSummary visit={visit} />
          <ApplicantCard applicant={applicant} />
          <VisitApplications visit={visit} />
          {!isAgent && <AgentCard visit={visit} />}
          {isAgent && isUpcoming(status) && (
            <LocationWarning message={t('checkIn.cost')} />
          )}
          <PlaceCard visit={visit} />
        </>
        <>
          <VisitActions visit={visit} />
          <Notes subjectType="appointment" subjectId={id} />
          <VisitHistory visit={visit} />
        </>
      </Columns>
    </Page>
  );
}
