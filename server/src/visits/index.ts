import type {Subject} from '../platform/subject';

export const visits: Subject = {};
