import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, OptionsSheet} from '@shared/components';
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
      <IconButton
        icon="filter"
        tone={value === scopes[0] ? undefined : 'info'}
        label={`${t('scope.label')}, ${value.label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionsSheet
          title={t('scope.label')}
          options={scopes}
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
