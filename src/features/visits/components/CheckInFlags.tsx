import {useTranslation} from 'react-i18next';
import type {CheckIn} from '@vereda/domain/records/appointment';
import {Pill} from '@shared/components';
import {useFormat} from '@shared/format';

/** One pill for each doubt about a check-in, to go in a row that wraps. */
export function CheckInFlags({checkIn}: {checkIn: CheckIn | undefined}) {
  const {t} = useTranslation('appointments');
  const distance = useFormat().distance(checkIn?.distanceM ?? 0);
  return checkIn?.flags.map(flag => (
    <Pill
      key={flag}
      tone="warning"
      icon="flag"
      label={t(`flags.${flag}`, {distance})}
    />
  ));
}
