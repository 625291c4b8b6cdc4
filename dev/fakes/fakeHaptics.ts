import type { Cue, HapticsService } from '@/services/types';

type FeedbackKind = 'swing' | 'record';

export interface FakeHaptics extends HapticsService {
  playedFeedback: readonly FeedbackKind[];
  playedCues: readonly Cue[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: FeedbackKind[] = [];
  const playedCues: Cue[] = [];
  return {
    playedFeedback,
    playedCues,
    playSwingFeedback() {
      playedFeedback.push('swing');
    },
    playRecordFeedback() {
      playedFeedback.push('record');
    },
    playCue(cue) {
      playedCues.push(cue);
    },
  };
}
