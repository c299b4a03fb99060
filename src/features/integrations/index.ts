import type {Screens} from '@shared/types/navigation';

export const integrationsScreens = {} satisfies Screens;
