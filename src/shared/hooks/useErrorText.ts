import {useTranslation} from 'react-i18next';
import {errors} from '../i18n/en/errors';

/** Words an error, or an error's code, for the user. */
export function useErrorText() {
  const {t} = useTranslation('errors');
  return (problem: unknown): string => {
    const code = typeof problem === 'string' ? problem : Object(problem).code;
    return t(code in errors ? (code as keyof typeof errors) : 'unexpected');
  };
}
