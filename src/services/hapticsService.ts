import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { logRejection } from './errorLog';
import type { HapticsService } from './types';

export function createHapticsService(): HapticsService {
  return {
    playSwingFeedback() {
      logRejection('impactAsync', impactAsync(ImpactFeedbackStyle.Heavy));
    },
    playRecordFeedback() {
      logRejection('notificationAsync', notificationAsync(NotificationFeedbackType.Success));
    },
  };
}
