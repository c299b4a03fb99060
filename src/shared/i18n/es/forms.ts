import type {forms as english} from '../en/forms';
import type {Translation} from '../translation';

export const forms: Translation<typeof english> = {};
