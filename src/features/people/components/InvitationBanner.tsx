import {useTranslation} from 'react-i18next';
import {resendInvitation} from '@vereda/domain/accounts/wire';
import type {User} from '@vereda/domain/records/user';
import {Banner} from '@shared/components';
import {useFormat} from '@shared/format';
import {useActivity} from '../hooks/useActivity';
import {useToastedCommand} from '../hooks/useToastedCommand';

export function InvitationBanner({user}: {user: User}) {
  const {t} = useTranslation('people');
  const format = useFormat();
  const {data} = useActivity(user);
  const resend = useToastedCommand(resendInvitation, t('invitation.sent'));
  const isVoid = data && !data.codeExpiresAt;

  return (
    <Banner
      icon="envelope-o"
      tone={isVoid ? 'warning' : 'info'}
      message={
        data?.codeExpiresAt
          ? t('invitation.validUntil', {
              date: format.dateTime(data.codeExpiresAt),
            })
          : t(isVoid ? 'invitation.void' : 'invitation.waiting')
      }
      action={{
        label: t('invitation.resend'),
        onPress: () => resend({params: {id: user.id}}),
      }}
    />
  );
}
