import { Platform } from 'react-native';
import {
  trigger,
  type HapticFeedbackTypes,
} from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from './Haptics';

type FeedbackTypes = Record<HapticEffect, keyof typeof HapticFeedbackTypes>;

const IOS_FEEDBACK_TYPES: FeedbackTypes = {
  press: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  failure: 'notificationError',
};

// These types use `performHapticFeedback`, which obeys the system's touch feedback setting.
const ANDROID_FEEDBACK_TYPES: FeedbackTypes = {
  press: 'virtualKey',
  selection: 'clockTick',
  success: 'confirm',
  failure: 'reject',
};

const feedbackTypes =
  Platform.OS === 'ios' ? IOS_FEEDBACK_TYPES : ANDROID_FEEDBACK_TYPES;

export const nativeHaptics: Haptics = {
  playEffect: effect => trigger(feedbackTypes[effect]),
};
