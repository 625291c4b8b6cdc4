import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticsService } from './types';
import { warnOnRejection } from './warnOnRejection';

export function createHapticsService(): HapticsService {
  return {
    playSwingFeedback() {
      warnOnRejection('impactAsync', impactAsync(ImpactFeedbackStyle.Heavy));
    },
    playRecordFeedback() {
      warnOnRejection('notificationAsync', notificationAsync(NotificationFeedbackType.Success));
    },
  };
}
