import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatWithMask, type Mask} from 'react-native-mask-input';
import {AppText} from '../base/AppText';
import {IconButton} from '../buttons/IconButton';
import {BareInput, type BareInputProps} from './BareInput';
import {boxStyles} from './boxStyles';
import {Field, type FieldProps} from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<BareInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  prefix?: string;
  suffix?: string;
  mask?: Mask;
  /** Hides the text, with a button to show it. */
  password?: boolean;
}

export function TextField({
  label,
  help,
  error,
  optional,
  prefix,
  suffix,
  mask,
  password,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field label={label} help={help} error={error} optional={optional}>
      <View
        style={[
          boxStyles.box,
          focused && boxStyles.focused,
          Boolean(error) && boxStyles.invalid,
          input.editable === false && boxStyles.disabled,
          password && boxStyles.endsInButton,
        ]}>
        {prefix ? (
          <AppText variant="strong" tone="secondary">
            {prefix}
          </AppText>
        ) : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? help}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          onChangeText={text =>
            onChangeText(formatWithMask({text, mask}).masked)
          }
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={input.multiline && styles.multiline}
        />
        {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
        {password && (
          <IconButton
            icon={revealed ? 'eye-slash' : 'eye'}
            label={t(revealed ? 'inputs.hidePassword' : 'inputs.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 104, maxHeight: 200, textAlignVertical: 'top'},
});
