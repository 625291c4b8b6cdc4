// Format version 1 is released. Never change these schemas, and import nothing that can change.
import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{21}$/);
export const timestampSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();
export const durationMsSchema = z.int().nonnegative();
export const magnitudeSchema = z.number().nonnegative();
export const sportIdSchema = z.enum(['tennis', 'badminton', 'tableTennis', 'baseball', 'golf']);
export const strokeSideSchema = z.enum(['forehand', 'backhand']).nullable();
export const handednessSchema = z.enum(['left', 'right']);
export const goalsSchema = z.partialRecord(sportIdSchema, z.number().positive());

const sourceSchema = z.enum(['phone', 'watch']);
const unitSchema = z.enum(['kmh', 'mph']);
const axisValuesSchema = z.object({ x: z.number(), y: z.number(), z: z.number() });

/** Reads an invalid field as absent, so that it does not invalidate the other fields. */
export function ignoreInvalid<Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return schema.optional().catch(undefined).optional();
}

export const swingSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  sportId: sportIdSchema,
  source: sourceSchema,
  startedAt: timestampSchema,
  note: z.string().max(200).nullable(),
  durationMs: durationMsSchema,
  maxSpeedKmh: magnitudeSchema,
  avgSpeedKmh: magnitudeSchema,
  peakAccelMs2: magnitudeSchema,
  handSpeedAtPeakKmh: magnitudeSchema,
  isSaturated: z.boolean(),
  strokeSide: strokeSideSchema,
  phases: z.object({
    prepMs: durationMsSchema,
    accelMs: durationMsSchema,
    followMs: durationMsSchema,
  }),
  samples: z
    .array(
      z.object({ tMs: durationMsSchema, accelMs2: magnitudeSchema, speedKmh: magnitudeSchema }),
    )
    .max(400),
});
export type Swing = z.infer<typeof swingSchema>;

export const summarySchema = swingSchema
  .pick({ sportId: true, durationMs: true, maxSpeedKmh: true, strokeSide: true })
  .extend({ id: z.string(), sessionId: z.string(), startedAtMs: z.number(), hasNote: z.boolean() });
export type Summary = z.infer<typeof summarySchema>;

export const sessionSchema = z.object({
  id: idSchema,
  sportId: sportIdSchema,
  source: sourceSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  swingCount: countSchema,
  state: z.enum(['idle', 'measuring', 'stopped', 'interrupted']),
});
export type Session = z.infer<typeof sessionSchema>;

export const settingsSchema = z.object({
  unit: ignoreInvalid(unitSchema),
  language: ignoreInvalid(z.string()),
  handed: ignoreInvalid(handednessSchema),
  defaultSport: ignoreInvalid(sportIdSchema),
  onboardingDone: ignoreInvalid(z.boolean()),
  appearance: ignoreInvalid(z.enum(['dark', 'light', 'system'])),
  isHapticsEnabled: ignoreInvalid(z.boolean()),
  isSpeechEnabled: ignoreInvalid(z.boolean()),
  goalsKmh: ignoreInvalid(goalsSchema),
});
export type Settings = z.infer<typeof settingsSchema>;

export const calibrationSchema = z.object({
  gyroBias: axisValuesSchema,
  accelBias: axisValuesSchema,
  createdAt: timestampSchema,
  source: sourceSchema,
});

export const linkStateSchema = z.object({
  status: z.enum(['notPaired', 'connected', 'notConnected']),
  lastMessageAt: timestampSchema.nullable(),
  error: z.enum(['none', 'workoutPermissionDenied', 'otherWorkoutActive']).nullable(),
});

export const deliveryRecordSchema = z.object({
  deliveredIds: z.array(idSchema),
  pendingSwingIds: z.array(idSchema),
  discardBeforeMs: z.number(),
});

export const watchSettingsSchema = z.object({
  unit: unitSchema,
  language: z.string(),
  handed: handednessSchema,
  sportId: sportIdSchema,
  clockOffsetMs: z.number(),
});

export const outboxRecordSchema = z.object({
  index: z.int(),
  entry: z.object({ id: idSchema, session: sessionSchema, swing: swingSchema.nullable() }),
});
export type OutboxRecord = z.infer<typeof outboxRecordSchema>;

export const backupCountsSchema = z.object({
  type: z.literal('counts'),
  sessionCount: countSchema,
  swingCount: countSchema,
  unreadableCount: countSchema,
});

export const backupEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('goals'), goalsKmh: goalsSchema }),
  z.object({ type: z.literal('session'), session: sessionSchema }),
  z.object({ type: z.literal('swing'), swing: swingSchema }),
  backupCountsSchema,
]);
export type BackupEntry = z.infer<typeof backupEntrySchema>;
