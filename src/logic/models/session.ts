import { z } from 'zod';

import { idSchema, sensorSourceSchema, timestampSchema } from './fields';
import { sportIdSchema } from './sport';

export const sessionSchema = z.object({
  id: idSchema,
  sportId: sportIdSchema,
  source: sensorSourceSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** The number of swings detected. Deleting a swing does not change it. */
  swingCount: z.int().nonnegative(),
  state: z.enum(['idle', 'measuring', 'stopped', 'interrupted']),
});
export type Session = z.infer<typeof sessionSchema>;

export type SessionEndState = Extract<Session['state'], 'stopped' | 'interrupted'>;

export function createSession(
  fields: Pick<Session, 'id' | 'sportId' | 'source' | 'startedAt'>,
): Session {
  return { ...fields, endedAt: null, swingCount: 0, state: 'idle' };
}
