import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from './SplashScreen';

export const nativeSplashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
