import type { Cue, HapticsService } from '@/services/types';

import type { GetSpokenText, SpeakText } from '../measurement/speaker';

/** Marks a step of a workout or a contest by vibration, and by speech if that is on. */
export type PlayCue = (cue: Cue, getText: GetSpokenText) => void;

export function createCuePlayer(haptics: HapticsService, speakText: SpeakText): PlayCue {
  return (cue, getText) => {
    haptics.playCue(cue);
    // Queued, because the speed of the set's last swing is still being spoken.
    speakText(getText, { isQueued: true });
  };
}
