import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import {AppText, Icon, type Action} from '@shared/components';
import {useGuardedPress} from '@shared/components/buttons/useGuardedPress';
import {colors, radius, spacing, tones} from '@shared/constants/theme';

interface CaptureButtonProps extends Required<Action> {
  fieldLabel: string;
  invalid: boolean;
}

/** The empty place of a photo, signature or location. */
export function CaptureButton({
  icon,
  label,
  fieldLabel,
  invalid,
  onPress,
}: CaptureButtonProps) {
  const {press, running} = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${fieldLabel}`}
      aria-busy={running}
      onPress={press}
      style={({pressed}) => [
        styles.place,
        pressed && styles.pressed,
        invalid && styles.invalid,
      ]}>
      {running ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size={20} color={tones.info.text} />
      )}
      <AppText variant="strong" tone="info" align="center">
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  place: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.group,
    backgroundColor: colors.primaryTint,
  },
  pressed: {backgroundColor: colors.primarySoft},
  invalid: {borderColor: tones.error.text},
});
