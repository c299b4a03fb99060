import type {Screens} from '@shared/types/navigation';

export const todayScreens = {} satisfies Screens;
