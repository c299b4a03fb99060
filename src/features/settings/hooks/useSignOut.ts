import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useSession,
  useTracking,
  useUnsentWork,
  useWorkspace,
} from '@core/hooks';
import {unsentWork} from '@core/sync/unsentWork';
import {useConfirm} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';

/** Signing out wipes the phone, so it ends the shift first and loses nothing unasked. */
export function useSignOut() {
  const {t} = useTranslation('settings');
  const session = useSession();
  const {records, attachments, sync, tracker} = useWorkspace();
  const confirm = useConfirm();
  const trySaving = useTrySaving();
  const items = useUnsentWork().length;
  const pings = useTracking('unsentPings');
  const isOnShift = Boolean(useTracking('shiftEndsAt'));
  const wasDismissed = useRef(false);
  useEffect(() => {
    wasDismissed.current = false;
    return () => {
      wasDismissed.current = true;
    };
  }, []);

  const loss = [
    items > 0 && t('signOut.loss', {count: items}),
    pings > 0 && t('signOut.trailLoss'),
  ]
    .filter(Boolean)
    .join(' ');

  const acceptLoss = () =>
    confirm({
      title: t('signOut.discardTitle'),
      message: loss,
      confirmLabel: t('actions.discard'),
      danger: true,
    });

  async function signOut() {
    if (loss && !(await acceptLoss())) {
      return;
    }
    if (isOnShift) {
      trySaving(() => tracker.endShift());
      await Promise.all([sync.syncNow(), tracker.sendPings()]);
    }
    const isAllSent =
      unsentWork(records, attachments).length === 0 &&
      tracker.status.getState().unsentPings === 0;
    if ((loss || isAllSent) && !wasDismissed.current) {
      await session.signOut();
    }
  }

  return {loss, isOnShift, signOut};
}
