import {useTranslation} from 'react-i18next';
import {changePassword} from '@vereda/domain/accounts/auth';
import {useUser, useWorkspace} from '@core/hooks';
import {readWith, useForm} from '@shared/hooks/useForm';
import {newPasswordSchema} from '../services/newPassword';
import {useLostReply} from './useLostReply';
import {useSubmission} from './useSubmission';

export function usePasswordForm() {
  const {t} = useTranslation('accounts');
  const {api, credentials} = useWorkspace();
  const {email} = useUser();
  const despiteLostReply = useLostReply('wrong_password');
  const form = useForm(
    {email, currentPassword: '', password: '', repeated: ''},
    typed =>
      readWith(
        changePassword.body.extend(newPasswordSchema(typed).shape),
        typed,
      ),
  );

  const submission = useSubmission(
    form,
    async ({currentPassword, password}) => {
      const changeFrom = (current: string) => () =>
        api.call(changePassword, {body: {currentPassword: current, password}});
      await despiteLostReply(changeFrom(currentPassword), changeFrom(password));
      await credentials.set('password', password);
      form.leave(t('change.done'));
    },
  );

  return {form, submission};
}
