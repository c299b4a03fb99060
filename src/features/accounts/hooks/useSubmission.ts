import {useState} from 'react';
import {useGuardedPress} from '@shared/components';

/** Sends a valid form once at a time. Why it failed is kept until something is retyped. */
export function useSubmission<Value>(
  form: {typed: object; errorCount?: number; check(): Value | undefined},
  send: (value: Value) => Promise<void>,
) {
  const typed = JSON.stringify(form.typed);
  const [failure, setFailure] = useState<{typed: string; error: unknown}>();
  const {press, running} = useGuardedPress(async () => {
    const value = form.check();
    setFailure(undefined);
    if (value) {
      await send(value).catch(error => setFailure({typed, error}));
    }
  });
  return {
    submit: press,
    isBusy: running,
    mistakes: form.errorCount,
    error: failure?.typed === typed ? failure.error : undefined,
  };
}

export type Submission = ReturnType<typeof useSubmission>;
