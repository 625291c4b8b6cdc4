import { z } from 'zod';

import { idSchema, sensorSourceSchema, timestampSchema } from './fields';
import { FIRST_PLAYER_ID } from './player';
import { sportIdSchema } from './sport';

export const MAX_NOTE_LENGTH = 200;
export const MAX_SWING_SAMPLE_COUNT = 400;

const durationMsSchema = z.int().nonnegative();
const magnitudeSchema = z.number().nonnegative();

export const strokeSideSchema = z.enum(['forehand', 'backhand']);
export type StrokeSide = z.infer<typeof strokeSideSchema>;

/** The three durations add up to the swing's `durationMs`. */
const swingPhasesSchema = z.object({
  prepMs: durationMsSchema,
  accelMs: durationMsSchema,
  followMs: durationMsSchema,
});
export type SwingPhases = z.infer<typeof swingPhasesSchema>;

/** One point of a swing's curves. `tMs` counts from the swing start. */
const swingSampleSchema = z.object({
  tMs: durationMsSchema,
  accelMs2: magnitudeSchema,
  speedKmh: magnitudeSchema,
});
export type SwingSample = z.infer<typeof swingSampleSchema>;

const swingPathSchema = z.object({
  points: z.array(z.object({ tMs: z.int(), xM: z.number(), yM: z.number(), zM: z.number() })),
  planeTiltDeg: magnitudeSchema,
  lengthM: magnitudeSchema,
  maxHandSpeedKmh: magnitudeSchema,
});
export type SwingPath = z.infer<typeof swingPathSchema>;
export type PathPoint = SwingPath['points'][number];

const pathOmissionReasonSchema = z.enum(['shortLeadIn', 'sensorLimit', 'poorFit']);
export type PathOmissionReason = z.infer<typeof pathOmissionReasonSchema>;

const swingTempoSchema = z.object({ backswingMs: durationMsSchema, downswingMs: durationMsSchema });
export type SwingTempo = z.infer<typeof swingTempoSchema>;

/** The fields of a swing that the motion pipeline computes. */
const swingMeasurementSchema = z.object({
  durationMs: durationMsSchema,
  maxSpeedKmh: magnitudeSchema,
  avgSpeedKmh: magnitudeSchema,
  peakAccelMs2: magnitudeSchema,
  /** The arm term of `maxSpeedKmh`. The remainder is the wrist term. */
  handSpeedAtPeakKmh: magnitudeSchema,
  /** True if a sensor axis reached the limit of its range during the swing. */
  isSaturated: z.boolean(),
  /** Null outside tennis, and for overhead or ambiguous strokes. */
  strokeSide: strokeSideSchema.nullable(),
  phases: swingPhasesSchema,
  path: swingPathSchema.nullable().default(null),
  pathOmissionReason: pathOmissionReasonSchema.nullable().default(null),
  tempo: swingTempoSchema.nullable().default(null),
  samples: z.array(swingSampleSchema).max(MAX_SWING_SAMPLE_COUNT),
});
export type SwingMeasurement = z.infer<typeof swingMeasurementSchema>;

export const swingSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  sportId: sportIdSchema,
  source: sensorSourceSchema,
  startedAt: timestampSchema,
  utcOffsetMinutes: z.int().default(0),
  playerId: z.string().default(FIRST_PLAYER_ID),
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  ...swingMeasurementSchema.shape,
});
export type Swing = z.infer<typeof swingSchema>;

/** The fields that the user can change after a swing is saved. */
export type SwingEdit = Partial<Pick<Swing, 'note' | 'strokeSide'>>;

/** Throws if `edit` is invalid, because storing it would make the whole swing unreadable. */
export function applySwingEdit(swing: Swing, edit: SwingEdit): Swing {
  return swingSchema.parse({ ...swing, ...edit });
}

/** The fields that lists, charts and records need. Every summary is held in memory. */
export interface SwingSummary extends Pick<
  Swing,
  | 'id'
  | 'sessionId'
  | 'playerId'
  | 'utcOffsetMinutes'
  | 'sportId'
  | 'durationMs'
  | 'maxSpeedKmh'
  | 'strokeSide'
> {
  /** `startedAt` as Unix time. */
  startedAtMs: number;
  hasNote: boolean;
}

export function summarizeSwing(swing: Swing): SwingSummary {
  return {
    id: swing.id,
    sessionId: swing.sessionId,
    playerId: swing.playerId,
    sportId: swing.sportId,
    utcOffsetMinutes: swing.utcOffsetMinutes,
    startedAtMs: Date.parse(swing.startedAt),
    durationMs: swing.durationMs,
    maxSpeedKmh: swing.maxSpeedKmh,
    strokeSide: swing.strokeSide,
    hasNote: swing.note !== null,
  };
}
