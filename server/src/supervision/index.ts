import type {Subject} from '../platform/subject';

export const supervision: Subject = {};
