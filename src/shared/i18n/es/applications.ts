import type {applications as english} from '../en/applications';
import type {Translation} from '../translation';

export const applications: Translation<typeof english> = {};
