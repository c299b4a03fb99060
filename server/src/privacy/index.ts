import type {Subject} from '../platform/subject';

export const privacy: Subject = {};
