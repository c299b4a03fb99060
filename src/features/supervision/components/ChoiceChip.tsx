import {useState} from 'react';
import {Chip, OptionsSheet, type IconName} from '@shared/components';

interface ChoiceChipProps {
  icon: IconName;
  title: string;
  /** Names the choice of no value. */
  anyLabel: string;
  values: string[];
  labelOf: (value: string) => string;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function ChoiceChip({
  icon,
  title,
  anyLabel,
  values,
  labelOf,
  value: chosen = '',
  onChange,
}: ChoiceChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const toOption = (value: string) => ({
    value,
    label: value ? labelOf(value) : anyLabel,
  });
  return (
    <>
      <Chip
        icon={icon}
        tone={chosen ? 'info' : 'neutral'}
        label={toOption(chosen).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionsSheet
          title={title}
          options={['', ...values].map(toOption)}
          isSelected={value => value === chosen}
          onPick={value => {
            setIsOpen(false);
            onChange(value || undefined);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
