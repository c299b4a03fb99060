import {useState} from 'react';
import {codeOf, type ProblemCode} from '@core/Fault';

/** Runs one try at a time, whether by the button or the keyboard, and keeps why it failed. */
export function useAttempt() {
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<ProblemCode>();

  async function attempt(work: () => Promise<void>) {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setProblem(undefined);
    await work().catch(error => setProblem(codeOf(error)));
    setIsBusy(false);
  }

  return {attempt, isBusy, problem, clearProblem: () => setProblem(undefined)};
}
