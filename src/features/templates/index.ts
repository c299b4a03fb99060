import type {Screens} from '@shared/types/navigation';

export const templatesScreens = {} satisfies Screens;
