import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {useFormat} from '@shared/format';
import type {Pin} from '../components/PinMap';
import {StopPin, type StopPinProps} from '../components/StopPin';
import {useApplicantName} from './useApplicantName';

/** Gives a visit's pin, which opens it. */
export function useVisitPin() {
  const {t} = useTranslation('route');
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useApplicantName();

  return (visit: Appointment, {number, status}: StopPinProps): Pin => {
    const {id, lat, lng} = visit;
    const name = nameOf(visit);
    const stop = number ? t('stopLabel', {number, name}) : name;
    const standing = t(`appointmentStatus.${visit.status}`);
    return {
      id,
      lat,
      lng,
      label: status ? `${stop}, ${standing}` : stop,
      row: {title: name, meta: `${format.time(visit.start)} · ${standing}`},
      view: <StopPin number={number} status={status} />,
      onPress: () => navigation.navigate('AppointmentDetail', {id}),
    };
  };
}
