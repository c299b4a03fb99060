import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {I18nextProvider} from 'react-i18next';
import type {Device} from '@core/device';
import {DeviceContext} from '@core/device/context';
import {SessionContext} from '@core/hooks/session';
import {Session} from '@core/session/Session';
import {AppNavigator} from '@navigation/AppNavigator';
import {createI18n, LANGUAGES} from '@shared/i18n';

/** Speaks the phone's language until the user chooses another. */
function startI18n({locale, preferences, crashes}: Device) {
  const i18n = createI18n(
    LANGUAGES.find(language => locale.startsWith(language)) ?? 'en',
  );
  const report = () => crashes.report('preferences.language');
  preferences
    .get('language')
    .then(chosen => (chosen ? i18n.changeLanguage(chosen) : undefined), report);
  i18n.on('languageChanged', language =>
    preferences.set('language', language).catch(report),
  );
  return i18n;
}

/** The session starts outside React, so that it also runs while no screen is shown. */
export function createApp(device: Device) {
  const {SafeArea} = device.views;
  const i18n = startI18n(device);
  const session = new Session(device);
  void session.start();

  function noteTouch() {
    session.idle.touch();
    return false;
  }

  return function App() {
    return (
      <GestureHandlerRootView>
        <StatusBar barStyle="dark-content" />
        <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
          <SafeArea>
            <I18nextProvider i18n={i18n}>
              <DeviceContext value={device}>
                <SessionContext value={session}>
                  <AppNavigator />
                </SessionContext>
              </DeviceContext>
            </I18nextProvider>
          </SafeArea>
        </View>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({fill: {flex: 1}});
