import {useTranslation} from 'react-i18next';
import {RESET_MINUTES} from '@vereda/domain/accounts/codes';
import {Button, useToast} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {ScreenProps} from '@shared/types/navigation';
import {AccountPage} from '../components/AccountPage';
import {CodeField, NewPasswordFields} from '../components/fields';
import {useCodeForm} from '../hooks/useCodeForm';
import {useSendResetCode} from '../hooks/useSendResetCode';

export function ResetPasswordScreen({route}: ScreenProps<'ResetPassword'>) {
  const {email} = route.params;
  const {t} = useTranslation('accounts');
  const toast = useToast();
  const errorText = useErrorText();
  const sendCode = useSendResetCode();
  const {form, submission} = useCodeForm(email);

  const sendAgain = () =>
    sendCode(email).then(
      () => toast(t('reset.sentAgain')),
      error => toast(errorText(error), 'error'),
    );

  return (
    <AccountPage
      title={t('reset.title')}
      icon="envelope-open-o"
      intro={t('reset.intro', {email, minutes: RESET_MINUTES})}
      submitLabel={t('saveAndSignIn')}
      submission={submission}
      after={
        <Button
          compact
          variant="quiet"
          label={t('reset.sendAgain')}
          onPress={sendAgain}
        />
      }>
      <CodeField form={form} />
      <NewPasswordFields form={form} onSubmit={submission.submit} />
    </AccountPage>
  );
}
