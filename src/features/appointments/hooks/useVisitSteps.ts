import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Appointment, CheckIn} from '@vereda/domain/records/appointment';
import {dayOf} from '@vereda/domain/time/calendar';
import {SECOND_MS} from '@vereda/domain/time/units';
import {assessCheckIn} from '@vereda/domain/visits/checkIn';
import {GRACE_MIN, noShowFrom, stepObstacle} from '@vereda/domain/visits/steps';
import {useInstitution, useWorkspace} from '@core/hooks';
import {stepVisit, type VisitStep} from '@features/visits';
import {useConfirm, useToast} from '@shared/components';
import {useFormat} from '@shared/format';
import {useTrySaving} from '@shared/hooks/useTrySaving';

const FIX_TIMEOUT_MS = 12 * SECOND_MS;

/** Each step of a visit, with the question or the reason that goes before it. */
export function useVisitSteps(visit: Appointment) {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const {tracker, clock} = workspace;
  const {timeZone} = useInstitution();
  const format = useFormat();
  const ask = useConfirm();
  const toast = useToast();
  const trySaving = useTrySaving();

  const isToday = (at: string | number) =>
    dayOf(at, timeZone) === dayOf(clock.now(), timeZone);

  function take(step: VisitStep, done: string) {
    const isSaved = trySaving(() => stepVisit(workspace, visit.id, step));
    if (isSaved) {
      toast(done);
    }
    return isSaved;
  }

  async function close(status: 'completed' | 'noShow') {
    const isSure = await ask({
      title: t(`${status}.title`),
      message: t('isFinal'),
      confirmLabel: t(`${status}.action`),
    });
    return isSure && take({status}, t(`${status}.done`));
  }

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
    isToday(visit.start) ||
    ask({
      title: t('checkIn.otherDayTitle'),
      message: t('checkIn.otherDay', {when: format.dateTime(visit.start)}),
      confirmLabel: t('checkIn.anyway'),
    });

  return {
    confirm: () => take({status: 'confirmed'}, t('confirm.done')),
    complete: () => close('completed'),
    cancel: (cancelReason: string) =>
      take({status: 'cancelled', cancelReason}, t('cancel.done')),

    async checkIn() {
      if (!(await acceptDay())) {
        return;
      }
      if (tracker.status.getState().permission !== 'granted') {
        await tracker.askPermission();
      }
      const fix = await tracker.locate(FIX_TIMEOUT_MS);
      const checkIn = assessCheckIn(visit, {at: clock.stamp(), fix});
      if (navigation.isFocused() && (await acceptDoubts(checkIn))) {
        take({status: 'checkedIn', checkIn}, t('checkIn.done'));
      }
    },

    markNoShow() {
      if (stepObstacle(visit, {status: 'noShow'}, clock.now()) !== 'tooEarly') {
        return close('noShow');
      }
      const from = noShowFrom(visit);
      return ask({
        title: t('noShow.tooEarlyTitle'),
        message: t('noShow.tooEarly', {
          minutes: GRACE_MIN,
          when: isToday(from) ? format.time(from) : format.dateTime(from),
        }),
        confirmLabel: t('actions.close'),
        cancelLabel: null,
      });
    },
  };
}
