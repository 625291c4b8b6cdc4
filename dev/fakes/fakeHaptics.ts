import type { HapticsService } from '@/services/types';

type FeedbackKind = 'swing' | 'record';

export interface FakeHaptics extends HapticsService {
  playedFeedback: readonly FeedbackKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: FeedbackKind[] = [];
  return {
    playedFeedback,
    playSwingFeedback() {
      playedFeedback.push('swing');
    },
    playRecordFeedback() {
      playedFeedback.push('record');
    },
  };
}
