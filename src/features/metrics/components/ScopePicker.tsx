import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {AppText, Icon, OptionsSheet} from '@shared/components';
import {colors, radius, shadows, sizes, spacing} from '@shared/constants/theme';
import type {Scope} from '../hooks/useScopes';

interface ScopePickerProps {
  scopes: Scope[];
  value: Scope;
  onChange: (value: string) => void;
}

export function ScopePicker({scopes, value, onChange}: ScopePickerProps) {
  const {t} = useTranslation('metrics');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('scope.label')}, ${value.label}`}
        onPress={() => setIsOpen(true)}
        style={({pressed}) => [styles.button, pressed && styles.pressed]}>
        <AppText variant="label" numberOfLines={1}>
          {value.label}
        </AppText>
        <Icon name="angle-down" />
      </Pressable>
      {isOpen && (
        <OptionsSheet
          title={t('scope.label')}
          options={scopes.map(scope => ({
            value: scope.value,
            label: scope.label,
            description: scope.description,
          }))}
          isSelected={each => each === value.value}
          onClose={() => setIsOpen(false)}
          onPick={picked => {
            onChange(picked);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    width: '33%',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  pressed: {backgroundColor: colors.pressed},
});
