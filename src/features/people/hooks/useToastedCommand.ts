import {useEffect, useEffectEvent} from 'react';
import type {Endpoint, InputOf} from '@vereda/domain/wire/endpoint';
import {useServerCommand} from '@core/hooks';
import {useToast} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';

/** For a command with no form around it: a toast says how it went. */
export function useToastedCommand<E extends Endpoint>(
  endpoint: E,
  doneText: string,
) {
  const {run, error} = useServerCommand(endpoint);
  const toast = useToast();
  const errorText = useErrorText();
  const showError = useEffectEvent(() => toast(errorText(error), 'error'));
  useEffect(() => {
    if (error) {
      showError();
    }
  }, [error]);

  return async (input: InputOf<E>) => {
    const isDone = Boolean(await run(input));
    if (isDone) {
      toast(doneText);
    }
    return isDone;
  };
}
