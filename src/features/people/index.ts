import type {Screens} from '@shared/types/navigation';

export const peopleScreens = {} satisfies Screens;
