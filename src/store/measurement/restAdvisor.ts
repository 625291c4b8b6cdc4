import { hasSustainedDrop } from '@/logic/insights/sustainedDrop';
import type { Session } from '@/logic/models/session';
import type { SwingSummary } from '@/logic/models/swing';
import { selectSessionSwings } from '@/logic/stats/sessionStats';
import { countSetSwings } from '@/logic/workouts/workoutMachine';

import type { SpeakText } from './speaker';
import type { SessionStore } from '../sessions/sessionStore';
import type { SwingStore } from '../swings/swingStore';
import type { ToastStore } from '../toasts/toastStore';

/** The player looks at the screen only between swings. */
const TOAST_DURATION_MS = 12_000;

export interface RestAdvisorDependencies {
  sessionStore: SessionStore;
  swingStore: SwingStore;
  toastStore: ToastStore;
  speakText: SpeakText;
}

/** A finished set is followed by the workout's own rest, or by its end. */
function isSetFinished({ workout }: Session, swings: readonly SwingSummary[]): boolean {
  const set = workout?.plan.sets[workout.setIndex];
  return !!set && countSetSwings(swings, workout.setIndex) >= set.swingCount;
}

/** Call the result after each swing. It suggests a rest once a session, and never in a contest. */
export function createRestAdvisor({
  sessionStore,
  swingStore,
  toastStore,
  speakText,
}: RestAdvisorDependencies): (sessionId: string) => void {
  return (sessionId) => {
    const session = sessionStore.getState().sessionsById.get(sessionId);
    if (!session || session.isRestSuggested || session.contestId) return;
    const swings = selectSessionSwings(swingStore.getState().summaries, sessionId);
    if (isSetFinished(session, swings) || !hasSustainedDrop(swings)) return;

    void sessionStore.getState().markRestSuggested(sessionId);
    toastStore.getState().showMessage({
      messageKey: 'insights.restSuggestion',
      durationMs: TOAST_DURATION_MS,
      // A toast with an action is not replaced by that of the next swing.
      action: { labelKey: 'common.close', onPress: () => {} },
    });
    speakText((translate) => translate('insights.restSuggestion'), { isQueued: true });
  };
}
