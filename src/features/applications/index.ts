import type {Screens} from '@shared/types/navigation';

export const applicationsScreens = {} satisfies Screens;
