import {useState} from 'react';
import {useStore} from 'zustand';
import {PIN_DIGITS} from '@vereda/domain/accounts/secrets';
import {toAsciiDigits} from '@vereda/domain/text/digits';
import {useCredentials, useSession, useWaitMs} from '@core/hooks';
import type {SecretKind} from '@core/session/Credentials';
import {useAttempt} from './useAttempt';

export function useUnlock() {
  const session = useSession();
  const credentials = useCredentials();
  const {pin, isExpired, user: atSignIn} = useStore(credentials.state);
  const user = session.workspace?.user() ?? atSignIn;
  const {attempt, isBusy, problem, clearProblem} = useAttempt();
  const [prefersPin, setPrefersPin] = useState(true);
  const [secret, setSecret] = useState('');
  const [isMissing, setIsMissing] = useState(false);
  const offlineWaitMs = useWaitMs(credentials);

  const {needsOnlineSignIn} = credentials;
  const canUsePin = Boolean(pin) && !needsOnlineSignIn;
  const kind: SecretKind = canUsePin && prefersPin ? 'pin' : 'password';
  const waitMs = needsOnlineSignIn ? 0 : offlineWaitMs;

  async function prove(text: string) {
    if (needsOnlineSignIn) {
      await session.signIn(user.email, text);
    } else if (kind === 'pin') {
      await session
        .unlock(kind, toAsciiDigits(text))
        .finally(() => setSecret(''));
    } else {
      await session.unlock(kind, text);
    }
  }

  async function submit(text: string) {
    setIsMissing(!text);
    if (text && waitMs === 0) {
      await attempt(() => prove(text));
    }
  }

  function type(text: string) {
    setSecret(text);
    setIsMissing(false);
    clearProblem();
    if (kind === 'pin' && text.length === PIN_DIGITS) {
      void submit(text);
    }
  }

  function switchKind() {
    setPrefersPin(!prefersPin);
    type('');
  }

  return {
    user,
    kind,
    secret,
    type,
    submit: () => submit(secret),
    switchKind,
    canUsePin,
    needsOnlineSignIn,
    isExpired,
    waitMs,
    isBusy,
    isMissing,
    // The last wrong PIN gives way to an empty password field, which is not to blame.
    isWrong: problem === 'wrong_secret' && (kind === 'pin' || secret !== ''),
    problem,
  };
}
