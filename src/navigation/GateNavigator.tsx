import type {SessionState} from '@core/session/Session';
import {signedOutScreens} from '@features/accounts';
import {
  OpeningFailedScreen,
  SignInScreen,
  StartingScreen,
  UnlockScreen,
} from '@features/session';
import {withBoundary} from './Boundary';
import {entriesOf, Stack, useScreenOptions} from './screens';

/** All that shows while no session is open. */
export function GateNavigator({state}: {state: SessionState}) {
  const screenOptions = useScreenOptions();
  if (state.phase === 'starting') {
    return <StartingScreen />;
  }
  if (state.phase === 'failed') {
    return <OpeningFailedScreen problem={state.problem} />;
  }
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={withBoundary}>
      {state.phase === 'locked' && (
        <Stack.Screen name="Unlock" component={UnlockScreen} />
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      {entriesOf(signedOutScreens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
