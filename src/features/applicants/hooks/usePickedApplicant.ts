import type {Applicant} from '@vereda/domain/records/applicant';
import {useRecord} from '@core/hooks';
import {isUnsaved} from '../services/commands';

/** Someone picked earlier, as they are now: nobody, if they have since left the phone. */
export function usePickedApplicant(picked: Applicant | undefined) {
  const held = useRecord('applicant', picked?.id);
  if (held) {
    return held.erased ? undefined : held;
  }
  return picked && isUnsaved(picked) ? picked : undefined;
}
