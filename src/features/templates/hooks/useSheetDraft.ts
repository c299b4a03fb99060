import {useState} from 'react';
import {isEqual} from '../services/isEqual';

/** What a sheet holds until it is saved. */
export function useSheetDraft<Draft extends object>(
  start: () => Draft,
  showErrorsAtOnce = false,
) {
  const [initial] = useState(start);
  const [draft, setDraft] = useState(initial);
  const [showErrors, setShowErrors] = useState(showErrorsAtOnce);
  return {
    draft,
    showErrors,
    dirty: !isEqual(draft, initial),
    change: (changes: Partial<Draft>) =>
      setDraft(held => ({...held, ...changes})),
    revealErrors: () => setShowErrors(true),
  };
}
