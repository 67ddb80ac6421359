import type { SplashScreen } from '../../src/services/splash/SplashScreen';

interface FakeSplashScreen extends SplashScreen {
  isVisible: boolean;
}

export function createFakeSplashScreen(): FakeSplashScreen {
  const splashScreen: FakeSplashScreen = {
    isVisible: true,
    async hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}
