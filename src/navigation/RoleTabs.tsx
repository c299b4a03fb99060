import type {ComponentType} from 'react';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import type {Role} from '@vereda/domain/records/user';
import {useUser} from '@core/hooks';
import {Icon, type IconName} from '@shared/components';
import type {TabName} from '@shared/types/navigation';
import {withBoundary} from './Boundary';
import {SIGNED_IN_SCREENS} from './screens';
import {TabBar} from './TabBar';

const tab = (label: Uncapitalize<TabName>, icon: IconName) => ({
  label,
  icon: ({color, size}: {color: string; size: number}) => (
    <Icon name={icon} color={color} size={size} />
  ),
});

export const TABS: Record<TabName, ReturnType<typeof tab>> = {
  Today: tab('today', 'home'),
  Route: tab('route', 'map-signs'),
  Appointments: tab('appointments', 'calendar'),
  Applications: tab('applications', 'file-text'),
  LiveMap: tab('liveMap', 'map'),
  Queue: tab('queue', 'inbox'),
  Metrics: tab('metrics', 'bar-chart'),
  Team: tab('team', 'users'),
  Templates: tab('templates', 'list-alt'),
  People: tab('people', 'users'),
  Institution: tab('institution', 'university'),
  Settings: tab('settings', 'cog'),
};

const TABS_OF: Record<Role, TabName[]> = {
  agent: ['Today', 'Route', 'Appointments', 'Applications', 'Settings'],
  supervisor: ['LiveMap', 'Queue', 'Metrics', 'Team', 'Settings'],
  admin: ['Templates', 'People', 'Metrics', 'Institution', 'Settings'],
};

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function RoleTabs() {
  const {t} = useTranslation();
  const {role} = useUser();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={withBoundary}>
      {TABS_OF[role].map(name => (
        <Tabs.Screen
          key={name}
          name={name}
          component={SIGNED_IN_SCREENS[name] as ComponentType}
          options={{
            title: t(`tabs.${TABS[name].label}`),
            tabBarIcon: TABS[name].icon,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
