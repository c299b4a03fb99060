import type {supervision as english} from '../en/supervision';
import type {Translation} from '../translation';

export const supervision: Translation<typeof english> = {};
