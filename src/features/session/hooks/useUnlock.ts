import {useReducer, useState} from 'react';
import {useStore} from 'zustand';
import {toAsciiDigits} from '@vereda/domain/text/digits';
import {SECOND_MS} from '@vereda/domain/time/units';
import {useCredentials, useEvery, useSession} from '@core/hooks';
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
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEvery(SECOND_MS, tick);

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
