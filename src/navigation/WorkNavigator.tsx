import {useSyncStatus} from '@core/hooks';
import {DownloadScreen} from '@features/session';
import {withBoundary} from './Boundary';
import {RoleTabs, TABS} from './RoleTabs';
import {entriesOf, SIGNED_IN_SCREENS, Stack, useScreenOptions} from './screens';

const PUSHED_SCREENS = entriesOf(SIGNED_IN_SCREENS).filter(
  ([name]) => !(name in TABS),
);

export function WorkNavigator() {
  const screenOptions = useScreenOptions();
  const hasDownloaded = useSyncStatus(status => status.hasDownloaded);
  if (!hasDownloaded) {
    return <DownloadScreen />;
  }
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={withBoundary}>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      {PUSHED_SCREENS.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
