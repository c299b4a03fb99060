import {useRef, type ComponentProps, type RefObject} from 'react';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {useStore} from 'zustand';
import {useDevice, useInstitution, useSession, useUser} from '@core/hooks';
import {ServerDataProvider} from '@core/hooks/server';
import {WorkspaceContext} from '@core/hooks/session';
import {UiProvider} from '@shared/components';
import {colors} from '@shared/constants/theme';
import {FormatProvider} from '@shared/format';
import {GateNavigator} from './GateNavigator';
import {WorkNavigator} from './WorkNavigator';

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.page},
};

/** Where someone was when the phone locked. */
interface Place {
  whose?: string;
  state?: NavigationState;
}

/** Locking unmounts every screen of work, and unlocking returns to the same place. */
export function AppNavigator() {
  const session = useSession();
  const state = useStore(session.state);
  const place = useRef<Place>({});
  return (
    <WorkspaceContext value={session.workspace}>
      {state.phase === 'open' ? (
        <OpenSession place={place} vaultId={state.workspace.vault.id} />
      ) : (
        <Stage key={state.phase}>
          <GateNavigator state={state} />
        </Stage>
      )}
    </WorkspaceContext>
  );
}

function OpenSession({
  place,
  vaultId,
}: {
  place: RefObject<Place>;
  vaultId: string;
}) {
  const institution = useInstitution();
  const whose = `${vaultId}/${useUser().role}`;
  return (
    <ServerDataProvider>
      <FormatProvider institution={institution}>
        <Stage
          key={whose}
          initialState={
            place.current.whose === whose ? place.current.state : undefined
          }
          onStateChange={state => (place.current = {whose, state})}>
          <WorkNavigator />
        </Stage>
      </FormatProvider>
    </ServerDataProvider>
  );
}

function Stage({
  children,
  ...navigation
}: ComponentProps<typeof NavigationContainer>) {
  const {views} = useDevice();
  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{enabled: false}}
      {...navigation}>
      <UiProvider sheetTextInput={views.SheetTextInput}>{children}</UiProvider>
    </NavigationContainer>
  );
}
