import type {Screens} from '@shared/types/navigation';

export const institutionScreens = {} satisfies Screens;
