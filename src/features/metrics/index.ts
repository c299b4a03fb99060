import type {Screens} from '@shared/types/navigation';

export const metricsScreens = {} satisfies Screens;
