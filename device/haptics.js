import * as Haptics from 'expo-haptics';
import { logger } from '../utils/logger.js';

const PLAYERS_BY_KIND = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createHapticsAdapter() {
  return {
    /** @param {keyof typeof PLAYERS_BY_KIND} kind */
    playFeedback(kind) {
      PLAYERS_BY_KIND[kind]().catch((error) =>
        logger.warn(`Haptic feedback ${kind} failed`, error),
      );
    },
  };
}
