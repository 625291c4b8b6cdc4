import { CONTEST_STATES } from './contestStates';
import { HISTORY_STATES } from './historyStates';
import { MEASURE_STATES } from './measureStates';
import { PLAYER_STATES } from './playerStates';
import type { ScreenState } from './screenState';
import { SETTINGS_STATES } from './settingsStates';
import { WORKOUT_STATES } from './workoutStates';

/** Every screen and main sheet. Checked in all languages, at 200 % text and for accessibility. */
export const SCREEN_STATES: ScreenState[] = [
  ...MEASURE_STATES,
  ...HISTORY_STATES,
  ...SETTINGS_STATES,
  ...PLAYER_STATES,
  ...WORKOUT_STATES,
  ...CONTEST_STATES,
];
