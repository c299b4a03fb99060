import {useTranslation} from 'react-i18next';
import type {Appointment, CheckIn} from '@vereda/domain/records/appointment';
import {dayOf} from '@vereda/domain/time/calendar';
import {GRACE_MIN, noShowFrom, stepObstacle} from '@vereda/domain/visits/steps';
import {useInstitution, useWorkspace} from '@core/hooks';
import {stepVisit, type VisitStep} from '@features/visits';
import {useConfirm, useToast} from '@shared/components';
import {useFormat} from '@shared/format';
import {useTrySaving} from '@shared/hooks/useTrySaving';

/** Each step of a visit, with the question or the reason that goes before it. */
export function useVisitSteps(visit: Appointment) {
  const {t} = useTranslation('appointments');
  const workspace = useWorkspace();
  const {clock} = workspace;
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

  return {
    confirm: () => take({status: 'confirmed'}, t('confirm.done')),
    complete: () => close('completed'),
    cancel: (cancelReason: string) =>
      take({status: 'cancelled', cancelReason}, t('cancel.done')),

    checkIn: (checkIn: CheckIn) =>
      take({status: 'checkedIn', checkIn}, t('checkIn.done')),

    markNoShow() {
      if (stepObstacle(visit, {status: 'noShow'}, clock.now()) !== 'tooEarly') {
        return close('noShow');
      }
      const from = noShowFrom(visit);
      return ask({
        title: t('noShow.tooEarlyTitle'),
        message: t(isToday(from) ? 'noShow.tooEarly' : 'noShow.tooEarlyDay', {
          minutes: GRACE_MIN,
          day: format.day(from),
          time: format.time(from),
        }),
        confirmLabel: t('actions.close'),
        cancelLabel: null,
      });
    },
  };
}
