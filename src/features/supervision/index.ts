import type {Screens} from '@shared/types/navigation';

export const supervisionScreens = {} satisfies Screens;
