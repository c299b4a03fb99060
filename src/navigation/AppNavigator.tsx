import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Screen, ScreenContainer} from 'react-native-screens';
import {useStore} from 'zustand';
import {useSession} from '@core/hooks';
import {CredentialsContext, WorkspaceContext} from '@core/hooks/session';
import {Boundary} from './Boundary';
import {GateNavigator} from './GateNavigator';
import {Stage} from './Stage';
import {WorkStage} from './WorkStage';

/** Shows the user's work, or the gate that stands before it. */
export function AppNavigator() {
  const session = useSession();
  const state = useStore(session.state);
  const {credentials, workspace} = session;
  const isOpen = state.phase === 'open';
  return (
    <ScreenContainer hasTwoStates style={styles.fill}>
      <Side isShown={isOpen}>
        {workspace && (
          <WorkspaceContext key={workspace.vault.id} value={workspace}>
            <Boundary name="work">
              <WorkStage isLocked={!isOpen} />
            </Boundary>
          </WorkspaceContext>
        )}
      </Side>
      <Side isShown={!isOpen}>
        {!isOpen && (
          <CredentialsContext key={state.phase} value={credentials}>
            <Boundary name="gate">
              <Stage>
                <GateNavigator state={state} />
              </Stage>
            </Boundary>
          </CredentialsContext>
        )}
      </Side>
    </ScreenContainer>
  );
}

/**
 * Hides as a tab does: its views leave the window, and keep their state. `Activity`
 * would destroy them on iOS, with a half-drawn signature, and run every effect again.
 */
function Side({isShown, children}: PropsWithChildren<{isShown: boolean}>) {
  return (
    <Screen
      enabled
      activityState={isShown ? 2 : 0}
      style={StyleSheet.absoluteFill}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
