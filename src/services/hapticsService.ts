import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import times from 'lodash/times';
import { Platform, Vibration } from 'react-native';

import { logRejection } from './errorLog';
import type { Cue, HapticsService } from './types';

/** Cues differ in their number of pulses, because iOS cannot vary the length of one. */
const CUE_PULSE_COUNTS: Record<Cue, number> = { go: 1, setEnd: 2, sideChange: 3, finish: 4 };

/** The fixed length of a vibration on iOS. */
const PULSE_MS = 400;
const PULSE_GAP_MS = 200;

/**
 * Separates a cue from the feedback of the swing that caused it. The delay is not part of the
 * pattern, because on Android each vibration cancels the previous one as soon as it is requested.
 */
const CUE_DELAY_MS = 400;

function createCuePattern(cue: Cue): number[] {
  return times(CUE_PULSE_COUNTS[cue]).flatMap((pulseIndex) => {
    const isFirst = pulseIndex === 0;
    // iOS takes the time from one pulse's start to the next. Android alternates gaps and pulses.
    if (Platform.OS === 'ios') return [isFirst ? 0 : PULSE_MS + PULSE_GAP_MS];
    return [isFirst ? 0 : PULSE_GAP_MS, PULSE_MS];
  });
}

export function createHapticsService(): HapticsService {
  return {
    playSwingFeedback() {
      logRejection('impactAsync', impactAsync(ImpactFeedbackStyle.Heavy));
    },
    playRecordFeedback() {
      logRejection('notificationAsync', notificationAsync(NotificationFeedbackType.Success));
    },
    playCue(cue) {
      setTimeout(() => Vibration.vibrate(createCuePattern(cue)), CUE_DELAY_MS);
    },
  };
}
