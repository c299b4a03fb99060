import {useTranslation} from 'react-i18next';
import {cutoffAfter} from '@vereda/domain/tracking/shifts';
import {isClosed} from '@vereda/domain/visits/steps';
import {useInstitution, useTracking, useWorkspace} from '@core/hooks';
import {useConfirm, useToast} from '@shared/components';
import {useFormat} from '@shared/format';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useTodayVisits} from './useToday';

export function useShift() {
  const {t} = useTranslation('route');
  const {tracker, vault, clock} = useWorkspace();
  const institution = useInstitution();
  const visits = useTodayVisits();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const trySaving = useTrySaving();
  const wasDisclosed = vault.slot<true>('trackingDisclosed');

  const disclose = () =>
    confirm({
      title: t('disclosure.title'),
      message: t('disclosure.message', {
        cutoff: format.time(cutoffAfter(clock.stamp(), institution)),
        count: institution.pingRetentionDays,
      }),
      confirmLabel: t('disclosure.agree'),
      cancelLabel: t('disclosure.decline'),
    });

  /** Gives whether the shift began. It does so with or without the location. */
  async function start() {
    const hasBegun =
      (wasDisclosed.get() ?? (await disclose())) &&
      trySaving(() => {
        wasDisclosed.set(true);
        tracker.startShift({title: t('notice.title'), body: t('notice.body')});
      });
    if (hasBegun) {
      await tracker.askPermission();
    }
    return hasBegun;
  }

  async function end() {
    const count = visits.filter(({status}) => !isClosed(status)).length;
    const isSure = await confirm({
      title: t('shift.endTitle'),
      message: [
        count > 0 && t('shift.stillOpen', {count}),
        t('shift.endMessage'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('shift.end'),
    });
    if (isSure && trySaving(() => tracker.endShift())) {
      toast(t('shift.ended'));
    }
  }

  return {endsAt: useTracking('shiftEndsAt'), start, end};
}
