import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '@shared/components';
import type {Days} from '@vereda/domain/metrics/periods';
import {problemsOf} from '../services/exportDays';

interface DaysFieldsProps {
  value: Days;
  onChange: (days: Days) => void;
  showErrors: boolean;
}

const ENDS = ['from', 'to'] as const;

export function DaysFields({value, onChange, showErrors}: DaysFieldsProps) {
  const {t} = useTranslation('integrations');
  const [wasLeft, setWasLeft] = useState({from: false, to: false});
  const problems = problemsOf(value);

  return ENDS.map(end => {
    const problem = showErrors || wasLeft[end] ? problems[end] : undefined;
    return (
      <DateField
        key={end}
        label={t(`exports.${end}`)}
        value={value[end]}
        onChange={day => onChange({...value, [end]: day})}
        onBlur={() => setWasLeft({...wasLeft, [end]: true})}
        error={problem && t(`exports.problems.${problem}`)}
      />
    );
  });
}
