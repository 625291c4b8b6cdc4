// Format version 2 is released. Never change these schemas, and import no app code that can change.
// A value that is not listed here has its version 1 shape.
import { pairs } from 'd3-array';
import compact from 'lodash/compact';
import { z } from 'zod';

import * as version1 from './version1';

const { countSchema, durationMsSchema, idSchema, ignoreInvalid, magnitudeSchema } = version1;

const playerIdSchema = z.union([z.literal('first'), idSchema]);
const utcOffsetMinutesSchema = z.int().min(-1080).max(1080);
const tempoSchema = z.object({ backswingMs: durationMsSchema, downswingMs: z.int().positive() });
const setKindSchema = z.enum(['regular', 'warmUp', 'nonDominant']);
const swingSetSchema = z.object({ index: countSchema, kind: setKindSchema });

const pathSchema = z.object({
  /** Each is `tMs`, which ascends, then x, y and z in mm. */
  points: z
    .array(z.tuple([z.int(), z.int(), z.int(), z.int()]))
    .min(2)
    .max(64)
    .refine((points) => pairs(points).every(([[fromMs], [toMs]]) => fromMs < toMs)),
  planeTiltDeg: magnitudeSchema,
  lengthM: magnitudeSchema,
  maxHandSpeedKmh: magnitudeSchema,
});
export type Path = z.infer<typeof pathSchema>;

export const swingSchema = version1.swingSchema.extend({
  playerId: playerIdSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** Each is `tMs`, `accelMs2` and `speedKmh`. */
  samples: z.array(z.tuple([durationMsSchema, magnitudeSchema, magnitudeSchema])).max(400),
  path: pathSchema.nullable(),
  pathOmissionReason: z.enum(['shortLeadIn', 'sensorLimit', 'poorFit']).nullable(),
  tempo: tempoSchema.nullable(),
  set: swingSetSchema.nullable(),
  strokeSideBasis: z.enum(['left', 'right', 'manual']).optional(),
});
export type Swing = z.infer<typeof swingSchema>;

/** Launch parses every summary, so a field without a value is left out. */
export const summarySchema = version1.summarySchema.extend({
  playerId: z.string(),
  utcOffsetMinutes: z.number(),
  tempo: tempoSchema.optional(),
  set: swingSetSchema.optional(),
  hasReadFailed: z.boolean().optional(),
});
export type Summary = z.infer<typeof summarySchema>;

const workoutSetSchema = z.object({
  kind: setKindSchema,
  swingCount: z.int().min(1).max(100),
  restMs: durationMsSchema,
});

const workoutSchema = z.object({
  plan: z.object({
    kind: z.enum(['speedTest', 'speedSets', 'consistency', 'custom']),
    sets: z.array(workoutSetSchema).min(1).max(100),
    programme: z.object({ id: z.string(), workoutIndex: countSchema }).optional(),
  }),
  status: z.enum(['active', 'completed', 'endedEarly']),
  setIndex: countSchema,
  rest: z
    .object({
      durationMs: durationMsSchema,
      remainingMs: durationMsSchema,
      runningSinceMs: z.number().nullable(),
    })
    .nullable(),
});

export const sessionSchema = version1.sessionSchema.extend({
  title: z.string().optional(),
  movedFromId: idSchema.optional(),
  playerId: playerIdSchema,
  workout: ignoreInvalid(workoutSchema),
  isRestSuggested: z.boolean().optional(),
  contestId: idSchema.optional(),
});
export type Session = z.infer<typeof sessionSchema>;

const radarMatchSchema = z.object({
  radarKmh: z.number().positive(),
  measuredKmh: z.number().positive(),
});

const turnSchema = z.object({
  playerId: playerIdSchema,
  roundIndex: countSchema,
  isDeferred: z.boolean().optional(),
});

export const contestSchema = z
  .object({
    id: idSchema,
    playerIds: z.array(playerIdSchema).max(40),
    sportId: version1.sportIdSchema,
    roundCount: z.int().min(1).max(10),
    turnSwingCount: z.int().min(1).max(10),
    scoring: z.enum(['best', 'average']),
    startedAt: version1.timestampSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
    status: z.enum(['active', 'completed', 'endedEarly']),
    pendingTurns: z.array(turnSchema),
    discardedSwingIds: z.array(idSchema),
  })
  .refine(({ status, pendingTurns }) => status !== 'active' || pendingTurns.length > 0);

const playerSchema = z.object({
  id: playerIdSchema,
  name: ignoreInvalid(z.string().nullable()),
  color: ignoreInvalid(
    z.enum(['gold', 'blue', 'green', 'orange', 'violet', 'teal', 'pink', 'lime']),
  ),
  handed: ignoreInvalid(version1.handednessSchema),
  goalsKmh: ignoreInvalid(version1.goalsSchema),
  radarMatches: ignoreInvalid(z.partialRecord(swingSchema.shape.sportId, radarMatchSchema)),
  programmeIds: ignoreInvalid(z.partialRecord(swingSchema.shape.sportId, idSchema)),
  customWorkout: ignoreInvalid(
    workoutSetSchema.omit({ kind: true }).extend({ setCount: z.int().min(1).max(100) }),
  ),
});

export const profileSchema = z.object({
  settings: ignoreInvalid(version1.settingsSchema.omit({ handed: true, goalsKmh: true })),
  players: ignoreInvalid(z.array(ignoreInvalid(playerSchema)).transform(compact)),
  selectedPlayerId: ignoreInvalid(playerIdSchema),
  firstPlayerAliases: ignoreInvalid(z.array(idSchema).min(1)),
  initialTimeZone: ignoreInvalid(z.string().nullable()),
});
export type Profile = z.infer<typeof profileSchema>;

export const watchSettingsSchema = version1.watchSettingsSchema.extend({
  playerId: playerIdSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

export const selectionLogSchema = z.object({
  sport: z.object({ sportId: version1.sportIdSchema, selectedAtMs: z.number() }).nullable(),
  players: z.array(
    z.object({
      playerId: playerIdSchema,
      selectedAtMs: z.number(),
      ownerId: playerIdSchema.nullable(),
    }),
  ),
});

export const outboxEntrySchema = z.object({
  id: idSchema,
  session: sessionSchema,
  swing: swingSchema.nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export const outboxRecordSchema = z.object({ index: z.int(), entry: outboxEntrySchema });
export type OutboxRecord = z.infer<typeof outboxRecordSchema>;

export const backupEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('profile'), profile: profileSchema }),
  z.object({ type: z.literal('contest'), contest: contestSchema }),
  z.object({ type: z.literal('session'), session: sessionSchema }),
  z.object({ type: z.literal('swing'), swing: swingSchema }),
  version1.backupCountsSchema.extend({ contestCount: countSchema.default(0) }),
]);
export type BackupEntry = z.infer<typeof backupEntrySchema>;
