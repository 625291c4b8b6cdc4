import { z } from 'zod';

import { REJECTION_REASONS } from '@/logic/motion/types';
import { WATCH_ERRORS } from '@/logic/watch/linkState';

import { idSchema, sportIdSchema } from './version1';
import { outboxEntrySchema, sessionSchema, watchSettingsSchema } from './version2';

const sportSelectionSchema = z.object({ sportId: sportIdSchema, selectedAtMs: z.number() });

const pingSchema = z.object({
  type: z.literal('ping'),
  /** On the watch's clock. */
  sentAtMs: z.number(),
  error: z.enum(WATCH_ERRORS),
  /** The running session, or the latest one since the watch app launched. */
  session: sessionSchema.nullable(),
  endReason: z
    .enum(['stop', 'idleTimeout', 'background', 'sensorsStalled', 'lowSampleRate'])
    .nullable(),
  sport: sportSelectionSchema,
  executedCommandId: idSchema.nullable(),
});
export type PingMessage = z.infer<typeof pingSchema>;

const speedSchema = z.object({
  type: z.literal('speed'),
  /** `timeMs` is on the watch's sensor clock. */
  points: z.array(
    z.object({ timeMs: z.number(), speedKmh: z.number().nonnegative(), isSwinging: z.boolean() }),
  ),
});

const rejectionSchema = z.object({
  type: z.literal('rejection'),
  reason: z.enum(REJECTION_REASONS),
});

const batchSchema = z.object({
  type: z.literal('batch'),
  /** The oldest unacknowledged entries, in order. */
  entries: z.array(outboxEntrySchema),
  hasMoreEntries: z.boolean(),
});
export type BatchMessage = z.infer<typeof batchSchema>;

/** A message from the watch to the phone. */
export const watchMessageSchema = z.discriminatedUnion('type', [
  pingSchema,
  speedSchema,
  rejectionSchema,
  batchSchema,
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

const commandSchema = z.object({
  id: idSchema,
  action: z.enum(['start', 'stop']),
  /** On the phone's clock. */
  expiresAtMs: z.number(),
});
export type WatchCommand = z.infer<typeof commandSchema>;

const preferencesSchema = watchSettingsSchema.omit({ sportId: true, clockOffsetMs: true });

const replySchema = z.object({
  type: z.literal('reply'),
  /** The latest ping's `sentAtMs`. */
  pingSentAtMs: z.number(),
  /** On the phone's clock. */
  pingReceivedAtMs: z.number(),
  preferences: preferencesSchema,
  sport: sportSelectionSchema,
  command: commandSchema.nullable(),
});
export type ReplyMessage = z.infer<typeof replySchema>;

const acknowledgementSchema = z.object({
  type: z.literal('acknowledgement'),
  entryIds: z.array(idSchema),
});

/** A message from the phone to the watch. */
export const phoneMessageSchema = z.discriminatedUnion('type', [
  replySchema,
  acknowledgementSchema,
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
