import type {Screens} from '@shared/types/navigation';

export const appointmentsScreens = {} satisfies Screens;
