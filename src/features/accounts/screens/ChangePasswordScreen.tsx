import {useTranslation} from 'react-i18next';
import {TextField} from '@shared/components';
import {AccountPage} from '../components/AccountPage';
import {NewPasswordFields} from '../components/fields';
import {usePasswordForm} from '../hooks/usePasswordForm';

export function ChangePasswordScreen() {
  const {t} = useTranslation('accounts');
  const {form, submission} = usePasswordForm();
  return (
    <AccountPage
      title={t('change.title')}
      icon="key"
      intro={t('change.intro')}
      submitLabel={t('change.action')}
      submission={submission}>
      <TextField
        password
        label={t('change.current')}
        autoComplete="current-password"
        {...form.text('currentPassword', t('change.currentMissing'))}
      />
      <NewPasswordFields form={form} onSubmit={submission.submit} />
    </AccountPage>
  );
}
