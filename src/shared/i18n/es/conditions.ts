import type {conditions as english} from '../en/conditions';
import type {Translation} from '../translation';

export const conditions: Translation<typeof english> = {};
