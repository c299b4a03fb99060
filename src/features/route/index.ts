import type {Screens} from '@shared/types/navigation';

export const routeScreens = {} satisfies Screens;
