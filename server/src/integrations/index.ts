import type {Subject} from '../platform/subject';

export const integrations: Subject = {};
