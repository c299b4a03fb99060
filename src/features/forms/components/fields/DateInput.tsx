import {DateField} from '@shared/components';
import {useField, type FieldInputProps} from '../../hooks/useField';

export function DateInput({form, field}: FieldInputProps) {
  const {text = '', typed, frame} = useField({form, field});
  return (
    <DateField
      {...frame}
      value={typed ?? text}
      onChange={next => form.type(field, next)}
      onBlur={() => form.leave(field)}
    />
  );
}
