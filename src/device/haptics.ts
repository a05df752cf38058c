import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticEvent, Haptics } from '@/lib/services';

/** Each event has its own pattern, because the operator is watching the robot. */
const FEEDBACK_PLAYERS: Record<HapticEvent, () => Promise<void>> = {
  driveStart: () => impactAsync(ImpactFeedbackStyle.Heavy),
  driveStop: () => impactAsync(ImpactFeedbackStyle.Light),
  jointLimit: () => notificationAsync(NotificationFeedbackType.Warning),
  linkLost: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: (event) => FEEDBACK_PLAYERS[event](),
};
