import type { SensorSource } from './fields';
import type { Handedness } from './settings';
import type { SportId } from './sport';

export const MAX_NOTE_LENGTH = 200;

export const STROKE_SIDES = ['forehand', 'backhand'] as const;
export type StrokeSide = (typeof STROKE_SIDES)[number];

/** The three durations add up to the swing's `durationMs`. */
export interface SwingPhases {
  prepMs: number;
  accelMs: number;
  followMs: number;
}

/** One point of a swing's curves. `tMs` counts from the swing start. */
export interface SwingSample {
  tMs: number;
  accelMs2: number;
  speedKmh: number;
}

/** A position of the hand. z is up, and x is the horizontal direction at peak speed. */
export interface PathPoint {
  /** Counts from the swing start, and is negative before it. */
  tMs: number;
  xM: number;
  yM: number;
  zM: number;
}

export interface SwingPath {
  points: PathPoint[];
  planeTiltDeg: number;
  lengthM: number;
  maxHandSpeedKmh: number;
}

export type PathOmissionReason = 'shortLeadIn' | 'sensorLimit' | 'poorFit';

export interface SwingTempo {
  backswingMs: number;
  downswingMs: number;
}

/** The fields of a swing that the motion pipeline computes. */
export interface SwingMeasurement {
  durationMs: number;
  maxSpeedKmh: number;
  avgSpeedKmh: number;
  peakAccelMs2: number;
  /** The arm term of `maxSpeedKmh`. The remainder is the wrist term. */
  handSpeedAtPeakKmh: number;
  /** True if a sensor axis reached the limit of its range during the swing. */
  isSaturated: boolean;
  /** Detected in tennis groundstrokes. The user can set it in every racket sport. */
  strokeSide: StrokeSide | null;
  phases: SwingPhases;
  samples: SwingSample[];
  path: SwingPath | null;
  /** Null if the swing has a path, or was stored in a format without paths. */
  pathOmissionReason: PathOmissionReason | null;
  /** Null outside golf, and if the takeaway is unclear. */
  tempo: SwingTempo | null;
}

/** False for a swing that was stored in a format without paths and tempo. */
export function hasPathAnalysis({ path, pathOmissionReason }: SwingMeasurement): boolean {
  return path !== null || pathOmissionReason !== null;
}

export type SetKind = 'regular' | 'warmUp' | 'nonDominant';

/** The set of a workout, or the round of a contest, that a swing belongs to. */
export interface SwingSet {
  index: number;
  kind: SetKind;
}

export interface Swing extends SwingMeasurement {
  id: string;
  sessionId: string;
  playerId: string;
  sportId: SportId;
  source: SensorSource;
  /** ISO 8601, in UTC. */
  startedAt: string;
  /** East of UTC, at the place where the swing was made. */
  utcOffsetMinutes: number;
  /** Null for a free swing. */
  set: SwingSet | null;
  note: string | null;
  /**
   * The handedness that `strokeSide` was detected for, or `manual` if the user has set it. If it is
   * absent, a tennis side counts as detected for the player's current handedness.
   */
  strokeSideBasis?: Handedness | 'manual';
}

/** The fields that can change after a swing is saved. */
export type SwingEdit = Partial<
  Pick<Swing, 'note' | 'strokeSide' | 'strokeSideBasis' | 'playerId' | 'sessionId' | 'set'>
>;

/** Throws if `edit` is invalid, because storing it would make the whole swing unreadable. */
export function applySwingEdit(swing: Swing, edit: SwingEdit): Swing {
  if (edit.note && edit.note.length > MAX_NOTE_LENGTH) {
    throw new RangeError(
      `note.length must be at most ${MAX_NOTE_LENGTH}, received ${edit.note.length}`,
    );
  }
  return { ...swing, ...edit };
}

/** Returns the side that the same motion has for a player of the other handedness. */
export function mirrorStrokeSide(strokeSide: StrokeSide | null): StrokeSide | null {
  if (strokeSide === null) return null;
  return strokeSide === 'forehand' ? 'backhand' : 'forehand';
}

/** The fields that lists, charts and records need. Every summary is held in memory. */
export interface SwingSummary extends Pick<
  Swing,
  | 'id'
  | 'sessionId'
  | 'playerId'
  | 'sportId'
  | 'utcOffsetMinutes'
  | 'durationMs'
  | 'maxSpeedKmh'
  | 'strokeSide'
> {
  /** `startedAt` as Unix time. */
  startedAtMs: number;
  hasNote: boolean;
  tempo?: SwingTempo;
  set?: SwingSet;
  /** True if the latest read of the swing failed. */
  hasReadFailed?: boolean;
}

/** False for a warm-up or non-dominant swing, which stays out of averages, spread and trend. */
export function isRegularSwing({ set }: Pick<Swing | SwingSummary, 'set'>): boolean {
  return !set || set.kind === 'regular';
}

export function summarizeSwing(swing: Swing): SwingSummary {
  return {
    id: swing.id,
    sessionId: swing.sessionId,
    playerId: swing.playerId,
    sportId: swing.sportId,
    startedAtMs: Date.parse(swing.startedAt),
    utcOffsetMinutes: swing.utcOffsetMinutes,
    durationMs: swing.durationMs,
    maxSpeedKmh: swing.maxSpeedKmh,
    strokeSide: swing.strokeSide,
    tempo: swing.tempo ?? undefined,
    set: swing.set ?? undefined,
    hasNote: swing.note !== null,
  };
}
