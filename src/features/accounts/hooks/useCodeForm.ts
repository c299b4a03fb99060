import {redeemCode} from '@vereda/domain/accounts/auth';
import {Api} from '@core/api/Api';
import {useDevice, useSession} from '@core/hooks';
import {readWith, useForm} from '@shared/hooks/useForm';
import {newPasswordSchema} from '../services/newPassword';
import {useLostReply} from './useLostReply';
import {useSubmission} from './useSubmission';

/** Sets a password with a mailed code, and signs in with it. */
export function useCodeForm(knownEmail = '') {
  const device = useDevice();
  const session = useSession();
  const despiteLostReply = useLostReply('invalid_code');
  const form = useForm(
    {email: knownEmail, code: '', password: '', repeated: ''},
    typed =>
      readWith(redeemCode.body.extend(newPasswordSchema(typed).shape), typed),
  );

  const submission = useSubmission(form, async ({email, code, password}) => {
    const signIn = () => session.signIn(email, password);
    await despiteLostReply(
      () =>
        new Api(device)
          .call(redeemCode, {body: {email, code, password}})
          .then(signIn),
      signIn,
    );
    // Whoever knew the old password could have set it.
    session.workspace?.credentials.removePin();
  });

  return {form, submission};
}
