import type {Subject} from '../platform/subject';

export const tracking: Subject = {};
