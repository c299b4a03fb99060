import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {useApplicantName} from '@features/visits';
import {AppText, ChoiceRow} from '@shared/components';
import {useFormat} from '@shared/format';

interface VisitChoiceProps {
  visit: Appointment;
  now: number;
  isChosen: boolean;
  /** Absent when there is nothing to choose between. */
  onToggle?: () => void;
}

export function VisitChoice({
  visit,
  now,
  isChosen,
  onToggle,
}: VisitChoiceProps) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  const {start, status, address} = visit;
  const name = useApplicantName()(visit);
  const when = `${format.dayLabel(start, now)}, ${format.time(start)} · ${t(`appointmentStatus.${status}`)}`;
  const details = address ? `${when}\n${address}` : when;

  return onToggle ? (
    <ChoiceRow
      multiple
      label={name}
      description={details}
      selected={isChosen}
      onPress={onToggle}
    />
  ) : (
    <>
      <AppText variant="title">{name}</AppText>
      <AppText variant="meta" tone="secondary">
        {details}
      </AppText>
    </>
  );
}
