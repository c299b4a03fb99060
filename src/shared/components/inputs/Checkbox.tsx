import {View} from 'react-native';
import {ChoiceRow} from './ChoiceRow';
import {FieldError} from './Field';

interface CheckboxProps {
  label: string;
  help?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({label, help, error, value, onChange}: CheckboxProps) {
  return (
    <View>
      <ChoiceRow
        multiple
        label={label}
        description={help}
        selected={value}
        onPress={() => onChange(!value)}
      />
      <FieldError error={error} />
    </View>
  );
}
