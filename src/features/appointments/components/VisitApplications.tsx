import type {Appointment} from '@vereda/domain/records/appointment';
import {ApplicationRow} from '@features/applicants';
import {useVisitApplications} from '../hooks/useVisitApplications';

export function VisitApplications({visit}: {visit: Appointment}) {
  return useVisitApplications(visit).applications.map(application => (
    <ApplicationRow key={application.id} application={application} inHistory />
  ));
}
