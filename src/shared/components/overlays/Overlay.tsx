import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {HiddenContext, useUi} from './uiContext';

interface OverlayProps {
  onBack: () => void;
  children: ReactNode;
}

/**
 * Shows its children above the app and above every overlay opened before it.
 * They see the providers around UiProvider, and their screen's navigation.
 */
export function Overlay({onBack, children}: OverlayProps) {
  const id = useId();
  const {show, close} = useUi().layers.getState();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    show(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [show, id, navigation, route, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => close(id);
  }, [close, id]);

  const hidden = useContext(HiddenContext);
  const handleBack = useEffectEvent(() => {
    if (!hidden) {
      onBack();
    }
    return !hidden;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => listener.remove();
  }, []);

  return null;
}
