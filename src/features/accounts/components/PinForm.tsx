import {useTranslation} from 'react-i18next';
import {PIN_DIGITS, pinProblem} from '@vereda/domain/accounts/secrets';
import {toAsciiDigits} from '@vereda/domain/text/digits';
import {Button, TextField} from '@shared/components';
import {usePinForm} from '../hooks/usePinForm';
import {AccountPage} from './AccountPage';

export function PinForm({title, hasPin}: {title: string; hasPin: boolean}) {
  const {t} = useTranslation('accounts');
  const {form, submission, remove} = usePinForm();
  const size = {digits: PIN_DIGITS};

  const digits = (name: 'pin' | 'repeated', error: string) =>
    ({
      ...form.text(name, error),
      onChangeText: (text: string) =>
        form.change({[name]: toAsciiDigits(text)}),
      password: true,
      inputMode: 'numeric',
      autoComplete: 'off',
    }) as const;

  return (
    <AccountPage
      title={title}
      icon="th"
      intro={t('pin.intro', size)}
      submitLabel={t('pin.save')}
      submission={submission}
      after={
        hasPin && (
          <Button variant="danger" label={t('pin.remove')} onPress={remove} />
        )
      }>
      <TextField
        label={t('pin.label')}
        {...digits(
          'pin',
          t(`pin.${pinProblem(form.typed.pin) ?? 'incomplete'}`, size),
        )}
      />
      <TextField
        label={t('pin.repeat')}
        onSubmitEditing={submission.submit}
        {...digits('repeated', t('pin.differs'))}
      />
    </AccountPage>
  );
}
