import {accountsScreens} from '@features/accounts';
import {applicantsScreens} from '@features/applicants';
import {applicationsScreens} from '@features/applications';
import {appointmentsScreens} from '@features/appointments';
import {auditScreens} from '@features/audit';
import {institutionScreens} from '@features/institution';
import {integrationsScreens} from '@features/integrations';
import {metricsScreens} from '@features/metrics';
import {peopleScreens} from '@features/people';
import {privacyScreens} from '@features/privacy';
import {routeScreens} from '@features/route';
import {settingsScreens} from '@features/settings';
import {supervisionScreens} from '@features/supervision';
import {syncScreens} from '@features/sync';
import {templatesScreens} from '@features/templates';
import {todayScreens} from '@features/today';
import type {ComponentType} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RouteParams, Screens} from '@shared/types/navigation';

export const SIGNED_IN_SCREENS = {
  ...todayScreens,
  ...applicantsScreens,
  ...applicationsScreens,
  ...appointmentsScreens,
  ...routeScreens,
  ...supervisionScreens,
  ...metricsScreens,
  ...templatesScreens,
  ...peopleScreens,
  ...institutionScreens,
  ...integrationsScreens,
  ...privacyScreens,
  ...auditScreens,
  ...accountsScreens,
  ...settingsScreens,
  ...syncScreens,
};

export const Stack = createNativeStackNavigator<RouteParams>();

/** `Screens` has already matched each component to its route. */
export const entriesOf = (screens: Screens) =>
  Object.entries(screens) as [keyof RouteParams, ComponentType][];

export const useScreenOptions = () =>
  ({
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'fade',
  }) as const;
