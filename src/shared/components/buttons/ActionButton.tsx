import {Pressable, StyleSheet} from 'react-native';
import {colors, radius, shadows, sizes} from '@shared/constants/theme';
import {Icon} from '../base/Icon';
import type {Action} from './Button';
import {useGuardedPress} from './useGuardedPress';

export function ActionButton({icon = 'plus', label, onPress}: Action) {
  const {press} = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Icon name={icon} size={20} color={colors.onPrimary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.actionButton,
    height: sizes.actionButton,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
  pressed: {backgroundColor: colors.primaryPressed},
});
