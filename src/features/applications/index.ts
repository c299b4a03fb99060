import {applicantsScreens} from '@features/applicants';
import type {Screens} from '@shared/types/navigation';

export const applicationsScreens = {...applicantsScreens} satisfies Screens;
