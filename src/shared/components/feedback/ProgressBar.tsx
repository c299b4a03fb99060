import {StyleSheet, View} from 'react-native';
import {colors, radius, tones, type Tone} from '@shared/constants/theme';

interface ProgressBarProps {
  /** Names it for a screen reader. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({label, value, tone = 'info'}: ProgressBarProps) {
  const percent = value > 0 ? Math.round(Math.min(value, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: tones[tone].mark},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radius.pill, backgroundColor: colors.border},
  bar: {height: 6, borderRadius: radius.pill},
});
