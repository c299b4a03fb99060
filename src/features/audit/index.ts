import type {Screens} from '@shared/types/navigation';

export const auditScreens = {} satisfies Screens;
