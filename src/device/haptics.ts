import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticEvent, Haptics } from '@/lib/services';

const IOS_FEEDBACK_PLAYERS: Record<HapticEvent, () => Promise<void>> = {
  driveStart: () => impactAsync(ImpactFeedbackStyle.Heavy),
  driveStop: () => impactAsync(ImpactFeedbackStyle.Light),
  jointLimit: () => notificationAsync(NotificationFeedbackType.Warning),
  linkLost: () => notificationAsync(NotificationFeedbackType.Error),
};

/**
 * Alternating off and on durations. `Vibration` uses the phone's default amplitude, while
 * expo-haptics uses 30 to 70 of 255 on Android.
 */
const ANDROID_PATTERNS_MS: Record<HapticEvent, number[]> = {
  driveStart: [0, 40],
  driveStop: [0, 120],
  jointLimit: [0, 40, 80, 40],
  linkLost: [0, 200, 100, 200, 100, 200],
};

/** Each event has its own pattern, because the operator is watching the robot. */
export const haptics: Haptics = {
  async playFeedback(event) {
    if (Platform.OS === 'ios') await IOS_FEEDBACK_PLAYERS[event]();
    else Vibration.vibrate(ANDROID_PATTERNS_MS[event]);
  },
};
