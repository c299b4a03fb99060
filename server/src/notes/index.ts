import type {Subject} from '../platform/subject';

export const notes: Subject = {};
