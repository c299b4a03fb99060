import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Appointment, CheckIn} from '@vereda/domain/records/appointment';
import {SECOND_MS} from '@vereda/domain/time/units';
import {assessCheckIn} from '@vereda/domain/visits/checkIn';
import {useWorkspace} from '@core/hooks';
import {useConfirm} from '@shared/components';
import {useFormat} from '@shared/format';
import {useVisitSteps} from './useVisitSteps';

const FIX_TIMEOUT_MS = 12 * SECOND_MS;

/** Records the arrival, after warning of whatever the supervisor would see flagged. */
export function useCheckIn(visit: Appointment) {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {tracker, clock} = useWorkspace();
  const format = useFormat();
  const ask = useConfirm();
  const steps = useVisitSteps(visit);

  function acceptDoubts({flags, distanceM = 0}: CheckIn) {
    const [title, ...others] = flags.map((flag): string =>
      t(`checkIn.doubts.${flag}`, {distance: format.distance(distanceM)}),
    );
    return (
      !title ||
      ask({
        title,
        message: [...others, t('checkIn.flagged')].join('. '),
        confirmLabel: t('checkIn.anyway'),
      })
    );
  }

  const acceptDay = () =>
    format.day(visit.start) === format.day(clock.now()) ||
    ask({
      title: t('checkIn.otherDayTitle'),
      message: t('checkIn.otherDay', {
        day: format.day(visit.start),
        time: format.time(visit.start),
      }),
      confirmLabel: t('checkIn.anyway'),
    });

  return async () => {
    if (!(await acceptDay())) {
      return;
    }
    if (tracker.status.getState().permission !== 'granted') {
      await tracker.askPermission();
    }
    const fix = await tracker.locate(FIX_TIMEOUT_MS);
    const checkIn = assessCheckIn(visit, {at: clock.stamp(), fix});
    if (navigation.isFocused() && (await acceptDoubts(checkIn))) {
      steps.checkIn(checkIn);
    }
  };
}
