import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {useRecords, useWorkspace} from '@core/hooks';

/** A visit can reach the phone a page ahead of its applicant. */
export function useApplicantName() {
  const {t} = useTranslation('appointments');
  const {records} = useWorkspace();
  useRecords('applicant');
  return ({applicantId}: Appointment) =>
    records.get('applicant', applicantId)?.fullName || t('visit');
}
