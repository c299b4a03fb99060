import type {Subject} from '../platform/subject';

export const routing: Subject = {};
