import type {Screens} from '@shared/types/navigation';
import {TodayScreen} from './screens/TodayScreen';

export const todayScreens = {Today: TodayScreen} satisfies Screens;
