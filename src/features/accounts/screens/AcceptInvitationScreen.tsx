import {useTranslation} from 'react-i18next';
import {INVITATION_DAYS} from '@vereda/domain/accounts/codes';
import {AppText} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {AccountPage} from '../components/AccountPage';
import {CodeField, EmailField, NewPasswordFields} from '../components/fields';
import {useCodeForm} from '../hooks/useCodeForm';

export function AcceptInvitationScreen({
  route,
}: ScreenProps<'AcceptInvitation'>) {
  const {t} = useTranslation('accounts');
  const {form, submission} = useCodeForm(route.params.email);
  return (
    <AccountPage
      title={t('invitation.title')}
      icon="envelope-open-o"
      intro={t('invitation.intro')}
      submitLabel={t('saveAndSignIn')}
      submission={submission}
      after={
        <AppText variant="meta" tone="secondary" align="center">
          {t('invitation.hint', {days: INVITATION_DAYS})}
        </AppText>
      }>
      <EmailField form={form} />
      <CodeField form={form} />
      <NewPasswordFields form={form} onSubmit={submission.submit} />
    </AccountPage>
  );
}
