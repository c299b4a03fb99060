import {StyleSheet, View} from 'react-native';
import {radius, spacing, tones, type Tone} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon, type IconName} from '../base/Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({label, tone = 'neutral', icon}: PillProps) {
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, {backgroundColor: tones[tone].tint}]}>
        {icon && <Icon name={icon} size={12} color={tones[tone].text} />}
        <AppText variant="caption" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its words in a column, and centred in a row.
  hug: {flexDirection: 'row', maxWidth: '100%'},
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.group,
  },
});
