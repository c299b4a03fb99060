import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {problemText} from '@features/forms';
import {DateField, SelectField, TextField} from '@shared/components';
import {isDecimal, MAX_DECIMALS} from '@vereda/domain/numbers/decimal';
import {formatNumber, type MoneyFormat} from '@vereda/domain/numbers/format';
import {parseNumber} from '@vereda/domain/numbers/parse';
import type {Subject} from '../services/subjects';

const MAX_OPERAND_LENGTH = 200;

interface OperandProps {
  label: string;
  error: string | undefined;
  institution: MoneyFormat;
  value: string;
  onChange: (operand: string) => void;
}

/** Text that reads as no number leaves the operand empty. */
function NumberOperand({
  label,
  error,
  institution,
  value,
  onChange,
}: OperandProps) {
  const {t} = useTranslation('forms');
  const {numberFormat} = institution;
  const [typed, setTyped] = useState('');
  const [left, setLeft] = useState(false);
  const {decimal = '', problem} = parseNumber(typed, numberFormat);
  const text =
    decimal === value || !isDecimal(value)
      ? typed
      : formatNumber(value, numberFormat);
  const cause =
    text &&
    !value &&
    problem &&
    problemText(t, 'number', {code: problem, limit: MAX_DECIMALS}, institution);

  return (
    <TextField
      label={label}
      error={((left || error) && cause) || error}
      keyboardType="numbers-and-punctuation"
      value={text}
      onChangeText={next => {
        setTyped(next);
        setLeft(false);
        onChange(parseNumber(next, numberFormat).decimal ?? '');
      }}
      onBlur={() => setLeft(true)}
    />
  );
}

export function OperandField({
  subject,
  institution,
  onChange,
  ...field
}: OperandProps & {subject: Subject}) {
  switch (subject.kind) {
    case 'number':
      return (
        <NumberOperand
          {...field}
          institution={institution}
          onChange={onChange}
        />
      );
    case 'date':
      return <DateField {...field} onChange={onChange} />;
    case 'text':
      return (
        <TextField
          {...field}
          maxLength={MAX_OPERAND_LENGTH}
          onChangeText={onChange}
        />
      );
    default:
      return (
        <SelectField
          {...field}
          options={subject.options ?? []}
          onChange={onChange}
        />
      );
  }
}
