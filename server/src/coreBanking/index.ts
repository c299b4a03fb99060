import type {Subject} from '../platform/subject';

export const coreBanking: Subject = {};
