// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/device/native/createNativeAdapters';

const adapters = createNativeAdapters();

function NativeApp() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
