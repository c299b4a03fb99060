import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTracking} from '@core/hooks';
import {AppText, Button, Card, IconTile, Stack} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {useShift} from '../hooks/useShift';

// It lies over the map, which larger words would crowd out.
const LARGEST_TEXT = 1.2;

/** Says, for as long as a shift runs, whether the location is shared, and ends the day. */
export function TrackingSign() {
  const {t} = useTranslation('route');
  const format = useFormat();
  const {endsAt, end} = useShift();
  const permission = useTracking('permission');
  const isSilent = useTracking('isSilent');
  if (!endsAt) {
    return null;
  }
  const signal = isSilent ? 'silent' : 'sharing';
  const state = permission === 'granted' ? signal : 'notSharing';
  return (
    <Card style={styles.sign}>
      <IconTile
        icon="location-arrow"
        tone={state === 'sharing' ? 'success' : 'warning'}
        size={32}
      />
      <Stack
        role="status"
        aria-live="polite"
        gap="none"
        fill
        style={styles.words}>
        <AppText variant="label" maxFontSizeMultiplier={LARGEST_TEXT}>
          {t(`shift.${state}`)}
        </AppText>
        <AppText
          variant="meta"
          tone="secondary"
          maxFontSizeMultiplier={LARGEST_TEXT}>
          {t('shift.until', {time: format.time(endsAt)})}
        </AppText>
      </Stack>
      <Button
        compact
        variant="secondary"
        label={t('shift.end')}
        onPress={end}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  words: {minWidth: 100},
});
