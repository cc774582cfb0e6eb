import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEvent } from '../services';

const PLAYERS: Record<HapticEvent, () => Promise<void>> = {
  // Strong enough to feel through a glove.
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  stop: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

export function playHaptic(event: HapticEvent): Promise<void> {
  return PLAYERS[event]();
}
