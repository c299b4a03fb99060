import {Pressable, StyleSheet} from 'react-native';
import {
  colors,
  radius,
  shadows,
  sizes,
  tones,
  type Tone,
} from '@shared/constants/theme';
import {Icon} from '../base/Icon';
import type {Action} from './Button';
import {useGuardedPress} from './useGuardedPress';

interface IconButtonProps extends Required<Action> {
  tone?: Tone;
  disabled?: boolean;
  /** A white disc, to stand over a map or a photo. */
  raised?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  disabled,
  raised,
}: IconButtonProps) {
  const {press} = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({pressed}) => [
        styles.button,
        raised && styles.raised,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} color={tones[tone].text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
  },
  raised: {backgroundColor: colors.card, boxShadow: shadows.floating},
  pressed: {backgroundColor: colors.pressed},
  disabled: {opacity: 0.35},
});
