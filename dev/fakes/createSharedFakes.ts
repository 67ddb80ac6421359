import type { Entitlement } from '../../src/domain/premium/Entitlement';
import type { Clock } from '../../src/services/clock/Clock';
import { createFakeAdSlot, TEST_AD_SLOTS } from './createFakeAdSlot';
import { createFakeBilling } from './createFakeBilling';
import { createFakeCrashSink } from './createFakeCrashSink';
import { createFakeDevice } from './createFakeDevice';
import { createFakeErrorSource } from './createFakeErrorSource';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeRatesSource } from './createFakeRatesSource';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSplashScreen } from './createFakeSplashScreen';

/** The stand-ins that are the same in the preview and in Jest. The store owns `entitlement`. */
export function createSharedFakes(clock: Clock, entitlement?: Entitlement) {
  return {
    AdSlot: createFakeAdSlot(TEST_AD_SLOTS, 'banner'),
    billing: createFakeBilling(entitlement),
    crashSink: createFakeCrashSink(),
    device: createFakeDevice(),
    errorSource: createFakeErrorSource(),
    haptics: createFakeHaptics(),
    ratesSource: createFakeRatesSource(clock),
    sharing: createFakeSharing(),
    splashScreen: createFakeSplashScreen(),
  };
}
