import type {templates as english} from '../en/templates';
import type {Translation} from '../translation';

export const templates: Translation<typeof english> = {};
