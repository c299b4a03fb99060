import {Platform, type TextInputProps} from 'react-native';
import {TextField} from '@shared/components';
import {toTyped} from '@vereda/domain/forms/typing';
import type {Field} from '@vereda/domain/records/formTemplate';
import {useField, type FieldInputProps} from '../../hooks/useField';

const MAX_ANSWER_LENGTH = 4000;

// As in ^\d{6,10}$, which a number pad can type.
const DIGITS_ONLY_PATTERN = /^(\\d|\[[\d-]+\]|\{[\d,]+\}|[\d^$+*?|()])+$/;

function keyboardFor({
  type,
  meaning,
  regex = '',
  min = 0,
}: Field): TextInputProps {
  switch (type) {
    case 'number':
    case 'currency':
      // The decimal pad of iOS has no minus sign.
      return min < 0 && Platform.OS === 'ios'
        ? {keyboardType: 'numbers-and-punctuation'}
        : {keyboardType: min < 0 ? 'numeric' : 'decimal-pad'};
    case 'phone':
      return {keyboardType: 'phone-pad'};
    case 'idNumber':
      return DIGITS_ONLY_PATTERN.test(regex)
        ? {keyboardType: 'number-pad'}
        : {autoCapitalize: 'characters'};
    default:
      return {autoCapitalize: meaning === 'name' ? 'words' : 'sentences'};
  }
}

export function TypedInput({form, field}: FieldInputProps) {
  const {text = '', typed, institution, frame} = useField({form, field});
  return (
    <TextField
      {...frame}
      {...keyboardFor(field)}
      // The keyboard must neither learn an applicant's details nor offer the agent's.
      autoCorrect={false}
      autoComplete="off"
      wraps={field.type === 'text'}
      maxLength={MAX_ANSWER_LENGTH}
      prefix={field.type === 'currency' ? institution.currency : undefined}
      value={typed ?? toTyped(field, text, institution)}
      onChangeText={next => form.type(field, next)}
      onBlur={() => form.leave(field)}
    />
  );
}
