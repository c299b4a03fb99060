import {AppRegistry, Platform} from 'react-native';
import {name} from './app.json';
import {createApp} from './src/App';
import {createNativeDevice} from './src/core/device/native';

// The bundler writes these values in: see buildSettings/.
const device = createNativeDevice({
  serverUrl: process.env.VEREDA_SERVER_URL,
  hasMapsKey: process.env.VEREDA_MAP_PLATFORMS.includes(Platform.OS),
});
const App = createApp(device);

AppRegistry.registerComponent(name, () => App);
