import {useTranslation} from 'react-i18next';
import {TrackingSign, useShift} from '@features/visits';
import {Button, Stack} from '@shared/components';

export function ShiftControl() {
  const {t} = useTranslation('route');
  const {endsAt, start} = useShift();
  return endsAt ? (
    <TrackingSign />
  ) : (
    <Stack align="center">
      <Button compact icon="play" label={t('shift.start')} onPress={start} />
    </Stack>
  );
}
