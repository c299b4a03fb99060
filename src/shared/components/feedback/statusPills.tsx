import {useTranslation} from 'react-i18next';
import type {ApplicationStatus} from '@vereda/domain/records/application';
import type {AppointmentStatus} from '@vereda/domain/records/appointment';
import {APPLICATION_STATUS_LOOKS, APPOINTMENT_STATUS_LOOKS} from './looks';
import {Pill} from './Pill';

export function ApplicationStatusPill({status}: {status: ApplicationStatus}) {
  const {t} = useTranslation();
  return (
    <Pill
      {...APPLICATION_STATUS_LOOKS[status]}
      label={t(`applicationStatus.${status}`)}
    />
  );
}

export function AppointmentStatusPill({status}: {status: AppointmentStatus}) {
  const {t} = useTranslation();
  return (
    <Pill
      {...APPOINTMENT_STATUS_LOOKS[status]}
      label={t(`appointmentStatus.${status}`)}
    />
  );
}
