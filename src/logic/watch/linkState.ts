export const PING_INTERVAL_MS = 2000;

/** Three ping intervals, so that one lost ping does not disconnect the link. */
export const LINK_TIMEOUT_MS = 6000;

/** The condition that blocks Start on the watch. */
export const WATCH_ERRORS = ['none', 'workoutPermissionDenied', 'otherWorkoutActive'] as const;
export type WatchError = (typeof WATCH_ERRORS)[number];
export type WorkoutError = Exclude<WatchError, 'none'>;

/** The phone's view of the link. `lastMessageAt` and `error` are null until the watch reports. */
export interface LinkState {
  status: 'notPaired' | 'connected' | 'notConnected';
  /** ISO 8601, in UTC. */
  lastMessageAt: string | null;
  error: WatchError | null;
}
export type LinkStatus = LinkState['status'];

export function isWorkoutError(error: WatchError | null): error is WorkoutError {
  return error !== null && error !== 'none';
}
