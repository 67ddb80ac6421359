import { Linking } from 'react-native';
import { getCountry, getLocales } from 'react-native-localize';
import type { Device } from './Device';

export const nativeDevice: Device = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getCountryCode: getCountry,
  openSystemSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
};
