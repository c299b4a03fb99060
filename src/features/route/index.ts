import type {Screens} from '@shared/types/navigation';
import {RouteScreen} from './screens/RouteScreen';

export const routeScreens = {Route: RouteScreen} satisfies Screens;
