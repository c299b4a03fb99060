import type {applicants as english} from '../en/applicants';
import type {Translation} from '../translation';

export const applicants: Translation<typeof english> = {};
