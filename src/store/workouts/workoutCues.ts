import type { Workout } from '@/logic/models/workout';
import { MS_PER_S } from '@/logic/motion/physics';
import { getSetInstruction, isSideChange } from '@/logic/workouts/workoutPlans';

import type { PlayCue } from '../modes/cuePlayer';

/** Announces the phase that `workout` is in. `setSwingCount` swings of its current set are done. */
export function announcePhase(playCue: PlayCue, workout: Workout, setSwingCount: number): void {
  const { plan, status, setIndex, rest } = workout;
  if (status === 'completed') {
    playCue('finish', (translate) => translate('speech.workout.finish'));
    return;
  }

  const instruction = getSetInstruction(plan, setIndex);
  if (rest === null) {
    const count = plan.sets[setIndex].swingCount - setSwingCount;
    playCue('go', (translate) => translate(`speech.workout.go.${instruction}`, { count }));
    return;
  }

  const cue = isSideChange(plan, setIndex) ? 'sideChange' : 'setEnd';
  const count = Math.ceil(rest.remainingMs / MS_PER_S);
  playCue(cue, (translate) => translate(`speech.workout.${cue}`, { count }));
}
