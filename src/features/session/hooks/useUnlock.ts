import {useState} from 'react';
import {useStore} from 'zustand';
import {toAsciiDigits} from '@vereda/domain/text/digits';
import {SECOND_MS} from '@vereda/domain/time/units';
import {useNow, useSession, useUser, useWorkspace} from '@core/hooks';
import type {SecretKind} from '@core/session/Credentials';
import {useAttempt} from './useAttempt';

export function useUnlock() {
  const session = useSession();
  const user = useUser();
  const {credentials} = useWorkspace();
  const {pin, isExpired} = useStore(credentials.state);
  const {attempt, isBusy, problem, clearProblem} = useAttempt();
  const [prefersPin, setPrefersPin] = useState(true);
  const [secret, setSecret] = useState('');
  const [isMissing, setIsMissing] = useState(false);
  useNow(SECOND_MS);

  const {needsOnlineSignIn} = credentials;
  const canUsePin = Boolean(pin) && !needsOnlineSignIn;
  const kind: SecretKind = canUsePin && prefersPin ? 'pin' : 'password';
  const waitMs = needsOnlineSignIn ? 0 : credentials.waitMs;

  function type(text: string) {
    setSecret(text);
    setIsMissing(false);
    clearProblem();
  }

  async function submit() {
    setIsMissing(!secret);
    if (secret && waitMs === 0) {
      await attempt(() =>
        needsOnlineSignIn
          ? session.signIn(user.email, secret)
          : session.unlock(
              kind,
              kind === 'pin' ? toAsciiDigits(secret) : secret,
            ),
      );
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
    submit,
    switchKind,
    canUsePin,
    needsOnlineSignIn,
    isExpired,
    waitMs,
    isBusy,
    isMissing,
    problem,
  };
}
