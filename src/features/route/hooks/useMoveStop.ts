import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {useApplicantName} from '@features/visits';
import {useConfirm, useToast} from '@shared/components';
import {useFormat} from '@shared/format';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {betterStart, moveStop, type DayStop} from '../services/moveStop';

/** The action that moves a visit to its ETA. There is none for one that is on time. */
export function useMoveStop(stop: DayStop) {
  const {t} = useTranslation('route');
  const workspace = useWorkspace();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const trySaving = useTrySaving();
  const name = useApplicantName()(stop.visit);
  const start = betterStart(stop);
  if (!start) {
    return undefined;
  }
  const time = format.time(start);
  return {
    label: t('move.short'),
    'aria-label': t('move.action', {name, time}),
    async onPress() {
      const isSure = await confirm({
        title: t('move.title', {time}),
        message: t('move.message', {
          name,
          booked: format.time(stop.visit.start),
        }),
        confirmLabel: t('move.confirm'),
      });
      if (isSure && trySaving(() => moveStop(workspace, stop, start))) {
        toast(t('move.done', {time}));
      }
    },
  };
}
