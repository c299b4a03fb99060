import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatWithMask} from 'react-native-mask-input';
import {isDay, parseDay} from '@vereda/domain/forms/dates';
import {toAsciiDigits} from '@vereda/domain/text/digits';
import type {FieldProps} from './Field';
import {TextField} from './TextField';

const MASK = [/\d/, /\d/, '/', /\d/, /\d/, '/', /\d/, /\d/, /\d/, /\d/];
// Anything else is left alone: the mask would turn 1/2/1990 into 12/19/90.
const LACKS_A_SLASH = /^(\d{3,8}|\d{2}\/\d{3,6})$/;
// A third separator shows that the first four digits were a year.
const SPLIT_YEAR = /^(\d{2})\/(?=\d{2}\D\d{1,2}\D)/;

function withSlashes(typed: string) {
  const text = toAsciiDigits(typed);
  return LACKS_A_SLASH.test(text)
    ? formatWithMask({text, mask: MASK}).masked
    : text.replace(SPLIT_YEAR, '$1');
}

const toValue = (text: string) => parseDay(text) ?? text;
const toText = (value: string) =>
  isDay(value) ? value.split('-').reverse().join('/') : value;

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD once it is a whole, real date; until then, the text as typed. */
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
}

export function DateField({value, onChange, onBlur, ...field}: DateFieldProps) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');

  return (
    <TextField
      {...field}
      value={toValue(typed) === value ? typed : toText(value)}
      placeholder={t('inputs.datePlaceholder')}
      inputMode="numeric"
      autoComplete="off"
      onChangeText={keys => {
        const text = withSlashes(keys);
        setTyped(text);
        onChange(toValue(text));
      }}
      onBlur={() => {
        setTyped('');
        onBlur?.();
      }}
    />
  );
}
