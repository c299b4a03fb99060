import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {useEntry, useRecord, useUserNames} from '@core/hooks';
import {needsAttention} from '@core/sync/delivery';
import {NotesPill} from '@features/notes';
import {
  AppointmentStatusPill,
  Avatar,
  ListCard,
  Pill,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useApplicantName} from '../hooks/useApplicantName';
import {CheckInFlags} from './CheckInFlags';

interface VisitRowProps {
  visit: Appointment;
  showAgent?: boolean;
  /** In place of the applicant's initials. */
  leading?: ReactNode;
  /** After the visit's own. */
  pills?: ReactNode;
  actions?: ReactNode;
}

export function VisitRow({
  visit,
  showAgent,
  leading,
  pills,
  actions,
}: VisitRowProps) {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const format = useFormat();
  const name = useApplicantName()(visit);
  const product = useRecord('product', visit.productId);
  const nameOf = useUserNames();
  const item = useEntry('appointment', visit.id)?.item;
  return (
    <ListCard
      leading={leading ?? <Avatar name={name} />}
      title={name}
      meta={[showAgent ? nameOf(visit.agentId) : product?.name, visit.address]
        .filter(Boolean)
        .join(' · ')}
      value={format.time(visit.start)}
      pill={
        <>
          <AppointmentStatusPill status={visit.status} />
          <CheckInFlags checkIn={visit.checkIn} />
          {item && needsAttention(item) && (
            <Pill tone="error" label={t('states.notSent')} />
          )}
          <NotesPill subjectId={visit.id} />
          {pills}
        </>
      }
      actions={actions}
      onPress={() => navigation.navigate('AppointmentDetail', {id: visit.id})}
    />
  );
}
