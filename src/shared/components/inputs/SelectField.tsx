import {useEffect, useEffectEvent, useState} from 'react';
import {OptionsSheet, type Option} from './OptionsSheet';
import {PickerField, type PickerFieldProps} from './PickerField';

interface SelectProps<Value extends string> extends Omit<
  PickerFieldProps,
  'text' | 'onPress'
> {
  options: readonly Option<Value>[];
  /** Called once the sheet has closed and the choice has been rendered. */
  onBlur?: () => void;
}

function useOptionsSheet(onBlur: (() => void) | undefined) {
  const [stage, setStage] = useState<'untouched' | 'open' | 'left'>(
    'untouched',
  );
  const handleLeft = useEffectEvent(() => onBlur?.());
  useEffect(() => {
    if (stage === 'left') {
      handleLeft();
    }
  }, [stage]);
  return {
    isOpen: stage === 'open',
    open: () => setStage('open'),
    close: () => setStage('left'),
  };
}

interface SelectFieldProps<Value extends string> extends SelectProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** What to try when a search finds nothing. */
  noMatchesHint?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  onBlur,
  noMatchesHint,
  ...field
}: SelectFieldProps<Value>) {
  const sheet = useOptionsSheet(onBlur);
  return (
    <>
      <PickerField
        {...field}
        text={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionsSheet
          title={field.label}
          options={options}
          noMatchesHint={noMatchesHint}
          isSelected={option => option === value}
          onClose={sheet.close}
          onPick={picked => {
            onChange(picked);
            sheet.close();
          }}
        />
      )}
    </>
  );
}

interface MultiSelectFieldProps<
  Value extends string,
> extends SelectProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiSelectField<Value extends string>({
  options,
  value,
  onChange,
  onBlur,
  ...field
}: MultiSelectFieldProps<Value>) {
  const sheet = useOptionsSheet(onBlur);
  const isSelected = (option: Value) => value.includes(option);
  const chosen = options.filter(option => isSelected(option.value));
  return (
    <>
      <PickerField
        {...field}
        text={chosen.map(option => option.label).join(', ')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionsSheet
          multiple
          title={field.label}
          options={options}
          isSelected={isSelected}
          onClose={sheet.close}
          onPick={picked =>
            onChange(
              isSelected(picked)
                ? value.filter(other => other !== picked)
                : [...value, picked],
            )
          }
        />
      )}
    </>
  );
}
