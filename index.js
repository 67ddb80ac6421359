// Hermes has no `crypto`, which uuid needs, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { HouseAdSlot } from './src/components/HouseAdSlot';
import { createNativeServices } from './src/services/createNativeServices';

const services = { ...createNativeServices(), AdSlot: HouseAdSlot };

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
