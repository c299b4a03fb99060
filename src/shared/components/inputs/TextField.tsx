import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../base/AppText';
import {IconButton} from '../buttons/IconButton';
import {BareInput, type BareInputProps} from './BareInput';
import {boxStyles} from './boxStyles';
import {Field, type FieldProps} from './Field';

const WRAPPING = {
  multiline: true,
  scrollEnabled: false,
  blurOnSubmit: true,
  enterKeyHint: 'done',
} as const;

export interface TextFieldProps
  extends FieldProps, Omit<BareInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  prefix?: string;
  suffix?: string;
  /** One line of text, which grows taller instead of running out of sight. */
  wraps?: boolean;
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
  wraps,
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
          {...(wraps && WRAPPING)}
          {...input}
          onChangeText={text =>
            onChangeText(wraps ? text.replace(/[\r\n]+/g, ' ') : text)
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
