import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {canStep, isClosed, isUpcoming} from '@vereda/domain/visits/steps';
import {useUser} from '@core/hooks';
import {SettingsGroup, SettingsRow} from '@shared/components';
import {useVisitApplications} from '../hooks/useVisitApplications';
import {useVisitSteps} from '../hooks/useVisitSteps';
import {CancelSheet} from './CancelSheet';

/** All that can be done with a visit besides its main step, which is in the footer. */
export function VisitActions({visit}: {visit: Appointment}) {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const isAgent = useUser().role === 'agent';
  const steps = useVisitSteps(visit);
  const {applications, start} = useVisitApplications(visit);
  const [isCancelling, setIsCancelling] = useState(false);
  const {id, status, applicantId} = visit;
  const hasApplied = applications.length > 0;
  const offersStart =
    status === 'checkedIn'
      ? hasApplied
      : isUpcoming(status) || status === 'completed';
  const agentId = isAgent ? undefined : visit.agentId;

  return (
    <>
      <SettingsGroup>
        {isAgent && offersStart && (
          <SettingsRow
            icon="file-text-o"
            label={t(
              hasApplied ? 'detail.startAnother' : 'detail.startApplication',
            )}
            onPress={start}
          />
        )}
        {!isAgent && canStep(status, 'completed') && (
          <SettingsRow
            icon="check"
            tone="success"
            label={t('completed.action')}
            onPress={steps.complete}
          />
        )}
        {isUpcoming(status) && (
          <SettingsRow
            icon="calendar"
            label={t('detail.reschedule')}
            help={t('detail.rescheduleHelp')}
            onPress={() => navigation.navigate('Reschedule', {id})}
          />
        )}
        {isClosed(status) && (
          <SettingsRow
            icon="calendar-plus-o"
            label={t('detail.bookAgain')}
            onPress={() =>
              navigation.navigate('NewAppointment', {applicantId, agentId})
            }
          />
        )}
        {canStep(status, 'noShow') && (
          <SettingsRow
            icon="user-times"
            tone="warning"
            label={t('noShow.action')}
            onPress={steps.markNoShow}
          />
        )}
        {canStep(status, 'cancelled') && (
          <SettingsRow
            icon="ban"
            tone="error"
            label={t('cancel.action')}
            onPress={() => setIsCancelling(true)}
          />
        )}
      </SettingsGroup>
      {isCancelling && (
        <CancelSheet
          onCancelVisit={steps.cancel}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
