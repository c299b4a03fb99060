import type {appointments as english} from '../en/appointments';
import type {Translation} from '../translation';

export const appointments: Translation<typeof english> = {};
