import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {pinProblem} from '@vereda/domain/accounts/secrets';
import {useWorkspace} from '@core/hooks';
import {readWith, useForm} from '@shared/hooks/useForm';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useSubmission} from './useSubmission';

export function usePinForm() {
  const {t} = useTranslation('accounts');
  const {credentials} = useWorkspace();
  const trySaving = useTrySaving();
  const form = useForm({pin: '', repeated: ''}, typed =>
    readWith(
      z.object({
        pin: z.string().refine(pin => !pinProblem(pin)),
        repeated: z.literal(typed.pin),
      }),
      typed,
    ),
  );

  const submission = useSubmission(form, async ({pin}) => {
    await credentials.set('pin', pin);
    form.leave(t('pin.saved'));
  });

  const remove = () =>
    trySaving(() => {
      credentials.removePin();
      form.leave(t('pin.removed'));
    });

  return {form, submission, remove};
}
