import {useContext, useLayoutEffect, useState, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, spacing} from '@shared/constants/theme';
import {InSheetContext, useUi} from '../overlays/uiContext';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function BareInput({style, ...input}: BareInputProps) {
  const Input = useContext(InSheetContext) ? InputInSheet : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={2}
      {...input}
      style={[styles.input, style]}
    />
  );
}

/**
 * A sheet gets its owner's new value one render late. Showing the keystroke
 * for that render stops the phone from undoing it and moving the caret.
 */
function InputInSheet({value, onChangeText, ...input}: BareInputProps) {
  const {SheetTextInput} = useUi();
  const [justTyped, setJustTyped] = useState<string>();
  useLayoutEffect(() => setJustTyped(undefined), [justTyped]);

  return (
    <SheetTextInput
      {...input}
      value={justTyped ?? value}
      onChangeText={text => {
        setJustTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
