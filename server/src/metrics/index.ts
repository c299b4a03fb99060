import type {Subject} from '../platform/subject';

export const metrics: Subject = {};
