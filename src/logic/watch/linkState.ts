import { z } from 'zod';

import { timestampSchema } from '../models/fields';

export const PING_INTERVAL_MS = 2000;

/** Three ping intervals, so that one lost ping does not disconnect the link. */
export const LINK_TIMEOUT_MS = 6000;

/** The condition that blocks Start on the watch. */
export const watchErrorSchema = z.enum(['none', 'workoutPermissionDenied', 'otherWorkoutActive']);
export type WatchError = z.infer<typeof watchErrorSchema>;
export type WorkoutError = Exclude<WatchError, 'none'>;

/** The phone's view of the link. `lastMessageAt` and `error` are null until the watch reports. */
export const linkStateSchema = z.object({
  status: z.enum(['notPaired', 'connected', 'notConnected']),
  lastMessageAt: timestampSchema.nullable(),
  error: watchErrorSchema.nullable(),
});
export type LinkState = z.infer<typeof linkStateSchema>;
export type LinkStatus = LinkState['status'];

export function isWorkoutError(error: WatchError | null): error is WorkoutError {
  return error !== null && error !== 'none';
}
