import type {Screens} from '@shared/types/navigation';
import {ApplicantScreen} from './screens/ApplicantScreen';

export {ApplicantCard} from './components/ApplicantCard';
export {ApplicantField} from './components/ApplicantField';
export {ApplicationRow} from './components/ApplicationRow';
export {useDirectory} from './hooks/useDirectory';
export {useHistory} from './hooks/useHistory';
export {useOpenApplication} from './hooks/useOpenApplication';
export {usePickedApplicant} from './hooks/usePickedApplicant';
export {
  correctDetails,
  isUnsaved,
  keepApplicant,
  recordConsent,
} from './services/commands';
export {applicantMatcher, holderOfIdNumber} from './services/directory';
export {filedAt, newestFirst} from './services/recency';

declare module '@shared/types/navigation' {
  interface Routes {
    Applicant: {id: string};
  }
}

export const applicantsScreens = {Applicant: ApplicantScreen} satisfies Screens;
