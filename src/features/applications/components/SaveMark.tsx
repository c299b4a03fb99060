import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow} from '@core/hooks';
import {AppText, Icon, Row, Stack} from '@shared/components';
import {spacing, tones} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import type {SaveState} from '../hooks/useDraftForm';

const LOOKS = {
  saved: {tone: 'success', icon: 'check'},
  editing: {tone: 'neutral', icon: 'pencil'},
  failed: {tone: 'error', icon: 'exclamation-triangle'},
} as const;

export function SaveMark({
  state,
  savedAt,
}: {
  state: SaveState;
  savedAt: string;
}) {
  const {t} = useTranslation('applications');
  const format = useFormat();
  const isToday = format.day(useNow(MINUTE_MS)) === format.day(savedAt);
  const {tone, icon} = LOOKS[state];
  return (
    <Stack accessible gap="none" align="flex-end" style={styles.mark}>
      <Row gap="xs">
        <Icon name={icon} size={12} color={tones[tone].text} />
        <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.2}>
          {t(`form.${state}`)}
        </AppText>
      </Row>
      {state === 'saved' && (
        <AppText
          variant="meta"
          tone="secondary"
          tabular
          maxFontSizeMultiplier={1.2}>
          {isToday ? format.time(savedAt) : format.day(savedAt, 'short')}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // As wide saved as editing, so that the title beside it does not reflow.
  mark: {minWidth: 92, paddingRight: spacing.md},
});
