import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSession, useUnsentWork} from '@core/hooks';
import {AppText, Banner, Button, Sheet, useConfirm} from '@shared/components';

/** Follows the queue, which may empty while the user is deciding. */
export function SignOutSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const count = useUnsentWork().length;
  const state = count > 0 ? 'unsent' : 'sent';

  function review() {
    onClose();
    navigation.navigate('Sync');
  }

  async function signOut() {
    const isSure =
      count === 0 ||
      (await confirm({
        title: t('signOut.discardTitle'),
        message: t('signOut.loss', {count}),
        confirmLabel: t('actions.discard'),
        danger: true,
      }));
    if (isSure) {
      await session.signOut();
    }
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(`signOut.${state}.title`)}
      footer={
        <>
          {count > 0 && (
            <Button
              icon="cloud-upload"
              label={t('signOut.review')}
              onPress={review}
            />
          )}
          <Button
            variant={count > 0 ? 'danger' : 'primary'}
            label={t(`signOut.${state}.action`)}
            onPress={signOut}
          />
        </>
      }>
      {count > 0 && (
        <Banner tone="warning" message={t('signOut.loss', {count})} />
      )}
      <AppText tone="secondary">{t(`signOut.${state}.message`)}</AppText>
    </Sheet>
  );
}
