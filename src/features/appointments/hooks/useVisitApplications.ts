import {useNavigation} from '@react-navigation/native';
import type {Appointment} from '@vereda/domain/records/appointment';
import {dayOf} from '@vereda/domain/time/calendar';
import {isClosed} from '@vereda/domain/visits/steps';
import {useInstitution, useRecords} from '@core/hooks';
import {filedAt, newestFirst} from '@features/applicants';

/** What the applicant applied for on the visit's day and, while it is open, their drafts. */
export function useVisitApplications(visit: Appointment) {
  const navigation = useNavigation();
  const {timeZone} = useInstitution();
  const {applicantId, productId} = visit;
  const day = dayOf(visit.checkIn?.at ?? visit.start, timeZone);
  const found = useRecords('application').filter(
    application =>
      application.applicantId === applicantId &&
      ((application.status === 'draft' && !isClosed(visit.status)) ||
        dayOf(filedAt(application), timeZone) === day),
  );

  return {
    applications: newestFirst(found, filedAt),
    start: () =>
      navigation.navigate('NewApplication', {applicantId, productId}),
  };
}
