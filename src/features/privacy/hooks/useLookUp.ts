import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {lookUpApplicant, type Holdings} from '@vereda/domain/privacy/wire';
import {idNumberKey} from '@vereda/domain/text/idNumber';
import {useServerCommand} from '@core/hooks';
import {useErrorText} from '@shared/hooks/useErrorText';

/** Asks only on demand, since every look-up is audited. */
export function useLookUp() {
  const {t} = useTranslation('privacy');
  const errorText = useErrorText();
  const {run, error, reset, isPending} = useServerCommand(lookUpApplicant);
  const [idNumber, setIdNumber] = useState('');
  const [answer, setAnswer] = useState<{key: string; holdings?: Holdings}>();
  const key = idNumberKey(idNumber);
  const current = answer?.key === key ? answer : undefined;
  const isMissing = current && !current.holdings;

  return {
    idNumber,
    isPending,
    holdings: current?.holdings,
    problem:
      (error && errorText(error)) ??
      (isMissing ? t(key ? 'new.nobody' : 'new.idRequired') : undefined),
    type(text: string) {
      reset();
      setIdNumber(text);
    },
    async find() {
      const reply = key ? await run({body: {idNumber}}) : {};
      setAnswer(reply && {key, ...reply});
    },
  };
}
