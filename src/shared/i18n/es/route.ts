import type {route as english} from '../en/route';
import type {Translation} from '../translation';

export const route: Translation<typeof english> = {};
