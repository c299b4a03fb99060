import {useTranslation} from 'react-i18next';
import type {Shift} from '@vereda/domain/records/shift';
import type {User} from '@vereda/domain/records/user';
import {isRunning, shiftSpan} from '@vereda/domain/tracking/shifts';
import {useInstitution} from '@core/hooks';
import {useFormat} from '@shared/format';

export function useShiftText(
  agent: User | undefined,
  shift: Shift | undefined,
  now: number,
) {
  const {t} = useTranslation('supervision');
  const {time} = useFormat();
  const institution = useInstitution();
  if (!shift) {
    return t(agent?.invited ? 'member.invited' : 'member.noShift');
  }
  const {from, to} = shiftSpan(shift, institution);
  return isRunning(shift, institution, now)
    ? t('member.onShift', {from: time(from)})
    : t('member.shiftEnded', {from: time(from), to: time(to)});
}
