import {useState} from 'react';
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

export function SearchField({label, value, onChangeText}: SearchFieldProps) {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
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
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="times-circle"
          label={t('inputs.clearSearch')}
          onPress={() => onChangeText('')}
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
