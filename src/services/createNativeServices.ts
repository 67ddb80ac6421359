import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { appConfig } from '../config/appConfig';
import type { AppServices } from './AppServices';
import { createStoreBilling } from './billing/createStoreBilling';
import { NativeBilling } from './billing/NativeBilling';
import { createNativeCamera } from './camera/createNativeCamera';
import { systemClock } from './clock/systemClock';
import { createHttpCrashSink } from './crash/createHttpCrashSink';
import { hermesErrorSource } from './crash/hermesErrorSource';
import { nativeDevice } from './device/nativeDevice';
import { nativeHaptics } from './haptics/nativeHaptics';
import { createHttpRatesSource } from './rates/createHttpRatesSource';
import { createNativeRecognizer } from './recognizer/createNativeRecognizer';
import { nativeSharing } from './sharing/nativeSharing';
import { nativeSplashScreen } from './splash/nativeSplashScreen';

/** `AdSlot` is a component, which this layer cannot import; the entry point adds it. */
export function createNativeServices(): Omit<AppServices, 'AdSlot'> {
  const { lifetime, yearly } = appConfig.productIds;
  return {
    billing: createStoreBilling(NativeBilling, [lifetime, yearly]),
    camera: createNativeCamera(),
    clock: systemClock,
    crashSink: createHttpCrashSink(appConfig.crashReportUrl),
    device: nativeDevice,
    errorSource: hermesErrorSource,
    haptics: nativeHaptics,
    ratesSource: createHttpRatesSource(appConfig.ratesUrl),
    recognizer: createNativeRecognizer(),
    sharing: nativeSharing,
    splashScreen: nativeSplashScreen,
    storage: createAsyncStorage('hourtag'),
  };
}
