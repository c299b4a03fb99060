import {startTransition, useOptimistic, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing} from '@shared/constants/theme';
import {Icon} from '../base/Icon';
import {IconButton} from '../buttons/IconButton';
import {BareInput} from './BareInput';
import {boxStyles} from './boxStyles';

interface SearchFieldProps {
  /** Shown while the field is empty. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A key shows at once, and the screen around it follows when it can. */
export function SearchField({label, value, onChangeText}: SearchFieldProps) {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  const [text, showText] = useOptimistic(value);
  const change = (typed: string) =>
    startTransition(() => {
      showText(typed);
      onChangeText(typed);
    });

  return (
    <View
      style={[
        boxStyles.box,
        styles.pill,
        boxStyles.endsInButton,
        focused && boxStyles.focused,
      ]}>
      <Icon name="search" size={15} color={colors.textMuted} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {text !== '' && (
        <IconButton
          icon="times-circle"
          label={t('inputs.clearSearch')}
          onPress={() => change('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingLeft: spacing.lg,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
