import type {ReactNode} from 'react';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useDevice} from '@core/hooks';
import {UiProvider} from '@shared/components';
import {colors} from '@shared/constants/theme';

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.page},
};

/** A navigator's surroundings, with sheets, dialogs and toasts of its own. */
export function Stage(props: {hidden?: boolean; children: ReactNode}) {
  const {views} = useDevice();
  return (
    <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
      <UiProvider sheetTextInput={views.SheetTextInput} {...props} />
    </NavigationContainer>
  );
}
