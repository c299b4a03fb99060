import {useTranslation} from 'react-i18next';
import {CODE_DIGITS} from '@vereda/domain/accounts/codes';
import {MIN_PASSWORD_LENGTH} from '@vereda/domain/accounts/secrets';
import {TextField} from '@shared/components';
import type {Form} from '@shared/hooks/useForm';
import {problemWith, type NewPassword} from '../services/newPassword';

interface FieldsProps<Typed extends object> {
  form: Pick<Form<Typed>, 'typed' | 'text'>;
  onSubmit?: () => void;
}

export function EmailField({form, onSubmit}: FieldsProps<{email: string}>) {
  const {t} = useTranslation('session');
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
      {...form.text('email', t('emailInvalid'))}
    />
  );
}

export function CodeField({form}: FieldsProps<{code: string}>) {
  const {t} = useTranslation('accounts');
  return (
    <TextField
      label={t('code.label')}
      placeholder={t('code.placeholder', {digits: CODE_DIGITS})}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...form.text('code', t('code.incomplete', {digits: CODE_DIGITS}))}
    />
  );
}

export function NewPasswordFields({form, onSubmit}: FieldsProps<NewPassword>) {
  const {t} = useTranslation('accounts');
  const limits = {min: MIN_PASSWORD_LENGTH};
  const password = form.text(
    'password',
    t(`password.${problemWith(form.typed) ?? 'short'}`, limits),
  );
  return (
    <>
      <TextField
        password
        label={t('password.label')}
        help={password.error ? undefined : t('password.help', limits)}
        autoComplete="new-password"
        {...password}
      />
      <TextField
        password
        label={t('password.repeat')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        {...form.text('repeated', t('password.differs'))}
      />
    </>
  );
}
