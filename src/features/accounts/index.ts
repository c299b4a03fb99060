import type {Screens} from '@shared/types/navigation';

export const accountsScreens = {} satisfies Screens;

export const signedOutScreens = {} satisfies Screens;
