import type {privacy as english} from '../en/privacy';
import type {Translation} from '../translation';

export const privacy: Translation<typeof english> = {};
