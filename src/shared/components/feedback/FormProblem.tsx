import {useTranslation} from 'react-i18next';
import {useErrorText} from '@shared/hooks/useErrorText';
import {FieldError} from '../inputs/Field';

interface FormProblemProps {
  /** Why the command failed, if it did. */
  error?: unknown;
  /** How many inputs are at fault, since they may be out of view. */
  mistakes?: number;
}

/** The line above a form's button. Usually nothing. */
export function FormProblem({error, mistakes = 0}: FormProblemProps) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const failure = error ? errorText(error) : undefined;
  return (
    <FieldError
      error={mistakes > 0 ? t('toCorrect', {count: mistakes}) : failure}
    />
  );
}
