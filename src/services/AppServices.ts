import type { AdSlot } from './ads/AdSlot';
import type { Billing } from './billing/Billing';
import type { Camera } from './camera/Camera';
import type { Clock } from './clock/Clock';
import type { CrashSink } from './crash/CrashSink';
import type { ErrorSource } from './crash/ErrorSource';
import type { Device } from './device/Device';
import type { Haptics } from './haptics/Haptics';
import type { RatesSource } from './rates/RatesSource';
import type { Recognizer } from './recognizer/Recognizer';
import type { Sharing } from './sharing/Sharing';
import type { SplashScreen } from './splash/SplashScreen';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything outside the app's own code. The entry point passes the implementations in. */
export interface AppServices {
  AdSlot: AdSlot;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  crashSink: CrashSink;
  device: Device;
  errorSource: ErrorSource;
  haptics: Haptics;
  ratesSource: RatesSource;
  recognizer: Recognizer;
  sharing: Sharing;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
}
