import {useTranslation} from 'react-i18next';
import {requestResetCode} from '@vereda/domain/accounts/auth';
import {Button} from '@shared/components';
import {readWith, useForm} from '@shared/hooks/useForm';
import type {ScreenProps} from '@shared/types/navigation';
import {AccountPage} from '../components/AccountPage';
import {EmailField} from '../components/fields';
import {useSendResetCode} from '../hooks/useSendResetCode';
import {useSubmission} from '../hooks/useSubmission';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const {t} = useTranslation('accounts');
  const sendCode = useSendResetCode();
  const form = useForm({email: route.params.email ?? ''}, typed =>
    readWith(requestResetCode.body, typed),
  );

  function goOn() {
    const email = form.check()?.email;
    if (email) {
      navigation.navigate('ResetPassword', {email});
    }
  }
  const submission = useSubmission(form, ({email}) =>
    sendCode(email).then(goOn),
  );

  return (
    <AccountPage
      title={t('forgot.title')}
      icon="envelope-o"
      intro={t('forgot.intro')}
      submitLabel={t('forgot.action')}
      submission={submission}
      after={
        <Button
          compact
          variant="quiet"
          label={t('forgot.haveCode')}
          onPress={goOn}
        />
      }>
      <EmailField form={form} onSubmit={submission.submit} />
    </AccountPage>
  );
}
