// Defines crypto.getRandomValues, which uuid needs, so it must come first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeDevice } from './src/native/createNativeDevice';

// Babel inlines MUSAHI_API_URL, and fails a release build unless it is an HTTPS address.
const apiBaseUrl = __DEV__
  ? process.env.MUSAHI_API_URL || 'http://localhost:3000'
  : process.env.MUSAHI_API_URL;

// Created outside React: Android also runs this file with no screen, for a notification event.
const device = createNativeDevice(apiBaseUrl);

function NativeApp() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
