import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {useTranslation} from 'react-i18next';
import {email as emailSchema} from '@vereda/domain/records/values';
import {useSession} from '@core/hooks';
import {Banner, Button, Card, Stack, TextField} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {ScreenProps} from '@shared/types/navigation';
import {GatePage} from '../components/GatePage';
import {useAttempt} from '../hooks/useAttempt';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation('session');
  const errorText = useErrorText();
  const session = useSession();
  const {attempt, isBusy, problem} = useAttempt();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const passwordField = useRef<TextInput>(null);

  const address = emailSchema.safeParse(email).data;
  const state = session.state.getState();
  const reason = state.phase === 'signedOut' ? state.reason : undefined;

  async function submit() {
    setWasTried(true);
    if (address && password) {
      await attempt(() => session.signIn(address, password));
    }
  }

  return (
    <GatePage title={t('appName')} subtitle={t('tagline')}>
      {reason && !problem && (
        <Banner tone="warning" message={t(`signedOut.${reason}`)} />
      )}
      <Card gap="lg">
        <TextField
          label={t('email')}
          value={email}
          onChangeText={setEmail}
          error={wasTried && !address ? t('emailInvalid') : undefined}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordField.current?.focus()}
        />
        <TextField
          ref={passwordField}
          password
          label={t('password')}
          value={password}
          onChangeText={setPassword}
          error={wasTried && !password ? t('missing.password') : undefined}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {problem && <Banner tone="error" message={errorText(problem)} />}
        <Button label={t('signIn')} busy={isBusy} onPress={submit} />
      </Card>
      <Stack gap="none">
        <Button
          compact
          variant="quiet"
          label={t('forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', {email})}
        />
        <Button
          compact
          variant="quiet"
          label={t('haveInvitation')}
          onPress={() => navigation.navigate('AcceptInvitation', {email})}
        />
        {state.phase === 'locked' && (
          <Button
            compact
            variant="quiet"
            label={t('actions.back')}
            onPress={navigation.goBack}
          />
        )}
      </Stack>
    </GatePage>
  );
}
