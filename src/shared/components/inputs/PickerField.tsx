import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import {Icon, type IconName} from '../base/Icon';
import {boxStyles} from './boxStyles';
import {Field, type FieldProps} from './Field';

export interface PickerFieldProps extends FieldProps {
  /** What has been picked, in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens whatever picks its value. */
export function PickerField({
  text,
  placeholder,
  icon = 'angle-down',
  disabled,
  onPress,
  ...field
}: PickerFieldProps) {
  const {t} = useTranslation();
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={text ? `${field.label}, ${text}` : field.label}
        accessibilityHint={field.error ?? field.help}
        disabled={disabled}
        onPress={() => onPress()}
        style={({pressed}) => [
          boxStyles.box,
          pressed && boxStyles.focused,
          Boolean(field.error) && boxStyles.invalid,
          disabled && boxStyles.disabled,
        ]}>
        <AppText tone={text ? 'default' : 'muted'} style={styles.text}>
          {text || (placeholder ?? t('inputs.choose'))}
        </AppText>
        <Icon name={icon} />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: spacing.md, fontSize: 16},
});
