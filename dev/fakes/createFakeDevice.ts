import type { Device } from '../../src/services/device/Device';

interface FakeDevice extends Device {
  languageCodes: string[];
  countryCode: string;
  settingsOpenCount: number;
  readonly openedUrls: string[];
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    languageCodes: ['en'],
    countryCode: 'DE',
    settingsOpenCount: 0,
    openedUrls: [],
    getLanguageCodes: () => device.languageCodes,
    getCountryCode: () => device.countryCode,
    async openSystemSettings() {
      device.settingsOpenCount += 1;
    },
    async openUrl(url) {
      device.openedUrls.push(url);
    },
  };
  return device;
}
