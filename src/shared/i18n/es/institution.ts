import type {institution as english} from '../en/institution';
import type {Translation} from '../translation';

export const institution: Translation<typeof english> = {};
