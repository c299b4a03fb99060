import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  AppText,
  Banner,
  Button,
  Card,
  Row,
  Stack,
  TextField,
} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {ScreenProps} from '@shared/types/navigation';
import {GatePage} from '../components/GatePage';
import {useUnlock} from '../hooks/useUnlock';

export function UnlockScreen({navigation}: ScreenProps<'Unlock'>) {
  const {t} = useTranslation('session');
  const errorText = useErrorText();
  const {user, kind, problem, waitMs, needsOnlineSignIn, ...unlock} =
    useUnlock();
  const mistake = unlock.isMissing ? 'missing' : unlock.isWrong && 'wrong';

  return (
    <GatePage title={t('unlock.title')}>
      <Card gap="lg">
        <Row gap="md">
          <Avatar name={user.name} />
          <Stack gap="none" fill>
            <AppText variant="title">{user.name}</AppText>
            <AppText variant="meta" tone="secondary">
              {t(`roles.${user.role}`)}
            </AppText>
          </Stack>
        </Row>
        {needsOnlineSignIn && (
          <Banner
            message={t(
              unlock.isExpired ? 'unlock.expired' : 'unlock.tooManyTries',
            )}
          />
        )}
        <TextField
          key={kind}
          password
          autoFocus={kind === 'pin'}
          label={t(kind)}
          value={unlock.secret}
          onChangeText={unlock.type}
          error={mistake ? t(`${mistake}.${kind}`) : undefined}
          inputMode={kind === 'pin' ? 'numeric' : 'text'}
          autoComplete={kind === 'pin' ? 'off' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={unlock.submit}
        />
        {waitMs > 0 && (
          <Banner
            tone="warning"
            message={t('unlock.wait', {
              time: moment.utc(waitMs).format('m:ss'),
            })}
          />
        )}
        {problem && problem !== 'wrong_secret' && (
          <Banner tone="error" message={errorText(problem)} />
        )}
        <Button
          label={t(needsOnlineSignIn ? 'signIn' : 'unlock.action')}
          busy={unlock.isBusy}
          disabled={waitMs > 0}
          onPress={unlock.submit}
        />
      </Card>
      <Stack gap="none">
        {unlock.canUsePin && (
          <Button
            compact
            variant="quiet"
            label={t(kind === 'pin' ? 'unlock.use.password' : 'unlock.use.pin')}
            onPress={unlock.switchKind}
          />
        )}
        <Button
          compact
          variant="quiet"
          label={t('forgotPassword')}
          onPress={() =>
            navigation.navigate('ForgotPassword', {email: user.email})
          }
        />
        <Button
          compact
          variant="quiet"
          label={t('unlock.someoneElse')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Stack>
    </GatePage>
  );
}
