import type {Screens} from '@shared/types/navigation';
import {ApplicationScreen} from './screens/ApplicationScreen';
import {ApplicationsScreen} from './screens/ApplicationsScreen';
import {NewApplicationScreen} from './screens/NewApplicationScreen';

export const applicationsScreens = {
  Applications: ApplicationsScreen,
  NewApplication: NewApplicationScreen,
  Application: ApplicationScreen,
} satisfies Screens;
