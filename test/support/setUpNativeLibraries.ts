import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { installAppStateFake } from './changeAppState';

jest.mock(
  '@gorhom/bottom-sheet',
  () => require('../fakes/bottomSheetMock').bottomSheetMock,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With reduced motion, animated figures show their final value at once. On a phone, Reanimated's
// native module sets this global before the library loads.
Object.assign(globalThis, { _REANIMATED_IS_REDUCED_MOTION: true });
AccessibilityInfo.isReduceMotionEnabled = async () => true;
require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 15_000 });

beforeEach(installAppStateFake);
