import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText, Banner, Button, Sheet} from '@shared/components';
import {useSignOut} from '../hooks/useSignOut';

/** Follows the queue, which may empty while the user is deciding. */
export function SignOutSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {loss, isOnShift, signOut} = useSignOut();
  const state = loss ? 'unsent' : 'sent';

  function review() {
    onClose();
    navigation.navigate('Sync');
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(`signOut.${state}.title`)}
      footer={
        <>
          {loss ? (
            <Button
              icon="cloud-upload"
              label={t('signOut.review')}
              onPress={review}
            />
          ) : null}
          <Button
            variant={loss ? 'danger' : 'primary'}
            label={t(`signOut.${state}.action`)}
            onPress={signOut}
          />
        </>
      }>
      {loss ? <Banner tone="warning" message={loss} /> : null}
      <AppText tone="secondary">{t(`signOut.${state}.message`)}</AppText>
      {isOnShift && (
        <Banner icon="location-arrow" message={t('signOut.endsShift')} />
      )}
    </Sheet>
  );
}
