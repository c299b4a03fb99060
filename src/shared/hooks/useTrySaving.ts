import {useToast} from '../components/overlays/uiContext';
import {useErrorText} from './useErrorText';

/** Runs a write to the phone's storage. Gives whether it was saved, and says so when not. */
export function useTrySaving() {
  const toast = useToast();
  const errorText = useErrorText();
  return (save: () => void) => {
    try {
      save();
      return true;
    } catch (error) {
      toast(errorText(error), 'error');
      return false;
    }
  };
}
