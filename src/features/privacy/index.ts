import type {Screens} from '@shared/types/navigation';

export const privacyScreens = {} satisfies Screens;
