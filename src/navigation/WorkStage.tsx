import {useLayoutEffect, useState} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {useInstitution, useSession, useUser} from '@core/hooks';
import {LockContext} from '@core/hooks/focus';
import {ServerDataProvider} from '@core/hooks/server';
import {FormatProvider} from '@shared/format';
import {Stage} from './Stage';
import {WorkNavigator} from './WorkNavigator';

/** One user's screens. They mount at the first unlock, and stay through every later lock. */
export function WorkStage({isLocked}: {isLocked: boolean}) {
  const {state} = useSession();
  const {role} = useUser();
  const institution = useInstitution();
  const [wasOpened, setWasOpened] = useState(false);
  if (!isLocked && !wasOpened) {
    setWasOpened(true);
  }
  const isHeld = isLocked && wasOpened;
  useLayoutEffect(() => (isHeld ? withholdKeys() : undefined), [isHeld]);

  return (
    wasOpened && (
      <LockContext key={role} value={state}>
        <ServerDataProvider>
          <FormatProvider institution={institution}>
            <Stage hidden={isLocked}>
              <WorkNavigator />
            </Stage>
          </FormatProvider>
        </ServerDataProvider>
      </LockContext>
    )
  );
}

/** The latest listener hears the back button first, so this one stands between the gate's and the work's. */
function withholdKeys() {
  Keyboard.dismiss();
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const listener = BackHandler.addEventListener(
    'hardwareBackPress',
    () => true,
  );
  return () => listener.remove();
}
