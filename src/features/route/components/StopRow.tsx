import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StopPin, useApplicantName} from '@features/visits';
import {
  AppointmentStatusPill,
  Button,
  ListCard,
  Pill,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useMoveStop} from '../hooks/useMoveStop';
import type {DayStop} from '../services/moveStop';

export function StopRow({stop, number}: {stop: DayStop; number: number}) {
  const {t} = useTranslation('route');
  const navigation = useNavigation();
  const format = useFormat();
  const {visit, eta, distanceM} = stop;
  const name = useApplicantName()(visit);
  const move = useMoveStop(stop);
  const isLate = stop.lateMin > 0;
  return (
    <ListCard
      leading={<StopPin number={number} />}
      title={name}
      meta={[
        t('eta', {time: format.time(eta)}),
        distanceM > 0 && format.distance(distanceM),
      ]
        .filter(Boolean)
        .join(' · ')}
      pill={
        move ? (
          <Pill
            tone={isLate ? 'error' : 'warning'}
            icon="clock-o"
            label={t(isLate ? 'late' : 'booked', {
              time: format.time(visit.start),
            })}
          />
        ) : (
          visit.status === 'confirmed' && (
            <AppointmentStatusPill status={visit.status} />
          )
        )
      }
      actions={move && <Button compact variant="quiet" {...move} />}
      onPress={() => navigation.navigate('AppointmentDetail', {id: visit.id})}
    />
  );
}
