import { Platform } from 'react-native';
import { version } from '../../package.json';

interface AppConfig {
  version: string;
  /** A Frankfurter v2 `rates` endpoint. */
  ratesUrl: string;
  /** Receives crash reports as JSON. Without it, none is sent. */
  crashReportUrl: string | undefined;
  /** The same ids in App Store Connect and the Play Console. */
  productIds: { lifetime: string; yearly: string };
  termsUrl: string;
  /** Without it, the Paywall links to the in-app Privacy screen. */
  privacyPolicyUrl: string | undefined;
  subscriptionManagementUrl: string;
}

const APP_STORE_URLS = {
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  subscriptionManagementUrl: 'https://apps.apple.com/account/subscriptions',
};

const PLAY_STORE_URLS = {
  termsUrl: 'https://play.google.com/about/play-terms/',
  subscriptionManagementUrl:
    'https://play.google.com/store/account/subscriptions',
};

export const appConfig: AppConfig = {
  version,
  ratesUrl: 'https://api.frankfurter.dev/v2/rates',
  crashReportUrl: undefined,
  productIds: {
    lifetime: 'app.hourtag.premium.lifetime',
    yearly: 'app.hourtag.premium.yearly',
  },
  privacyPolicyUrl: undefined,
  ...(Platform.OS === 'ios' ? APP_STORE_URLS : PLAY_STORE_URLS),
};
