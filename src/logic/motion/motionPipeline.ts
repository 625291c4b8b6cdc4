import { greatest, max, mean } from 'd3-array';
import { vec3 } from 'gl-matrix';

import { createOrientationFilter } from './orientationFilter';
import { GRAVITY_MS2, KMH_PER_MS, MS_PER_S } from './physics';
import { SPORT_PROFILES } from './sportProfiles';
import type { MotionPipeline, MotionPipelineOptions, MotionSample } from './types';
import { MAX_SWING_SAMPLE_COUNT } from '../models/swing';

const END_HOLD_MS = 150;
const REFRACTORY_PERIOD_MS = 400;

interface CurvePoint {
  t: number;
  accelMs2: number;
  speedKmh: number;
  handSpeedKmh: number;
}

function roundTo(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

export function createMotionPipeline(options: MotionPipelineOptions): MotionPipeline {
  const profile = SPORT_PROFILES[options.sportId];
  const filter = createOrientationFilter();
  const { gyroBias, accelBias } = options.offsets ?? {
    gyroBias: { x: 0, y: 0, z: 0 },
    accelBias: { x: 0, y: 0, z: 0 },
  };
  const velocity: vec3 = [0, 0, 0];
  let points: CurvePoint[] = [];
  let previousMs = -Infinity;
  let lastActiveMs = 0;
  let refractoryEndMs = -Infinity;
  let slowIntervalCount = 0;

  function finishSwing(): void {
    const curve = points.filter(({ t }) => t <= lastActiveMs);
    points = [];
    const startMs = curve[0].t;
    const durationMs = Math.round(lastActiveMs - startMs);
    const peak = greatest(curve, (point) => point.speedKmh) ?? curve[0];
    const peakAccelMs2 = max(curve, (point) => point.accelMs2) ?? 0;
    if (durationMs < profile.minDurationMs)
      return options.onRejection?.({ startMs, reason: 'tooShort' });
    if (durationMs > profile.maxDurationMs)
      return options.onRejection?.({ startMs, reason: 'tooLong' });
    if (peak.speedKmh > profile.maxPlausibleSpeedKmh)
      return options.onRejection?.({ startMs, reason: 'implausibleSpeed' });
    const prepMs = Math.round(
      (curve.find((point) => point.accelMs2 > peakAccelMs2 / 2) ?? peak).t - startMs,
    );
    const accelMs = Math.max(0, Math.round(peak.t - startMs) - prepMs);
    refractoryEndMs = lastActiveMs + REFRACTORY_PERIOD_MS;
    options.onSwing({
      startMs,
      durationMs,
      maxSpeedKmh: roundTo(peak.speedKmh, 2),
      avgSpeedKmh: roundTo(mean(curve, (point) => point.speedKmh) ?? 0, 2),
      peakAccelMs2: roundTo(peakAccelMs2, 2),
      handSpeedAtPeakKmh: roundTo(peak.handSpeedKmh, 2),
      isSaturated: false,
      strokeSide: null,
      phases: { prepMs, accelMs, followMs: durationMs - prepMs - accelMs },
      samples: curve.slice(0, MAX_SWING_SAMPLE_COUNT).map((point) => ({
        tMs: Math.round(point.t - startMs),
        accelMs2: roundTo(point.accelMs2, 1),
        speedKmh: roundTo(point.speedKmh, 1),
      })),
    });
  }

  function pushSample({ t, ax, ay, az, gx, gy, gz }: MotionSample): void {
    if (!Number.isFinite(t + ax + ay + az + gx + gy + gz) || t <= previousMs) return;
    const intervalMs = Math.min(t - previousMs, 100);
    previousMs = t;
    slowIntervalCount = intervalMs > 50 ? slowIntervalCount + 1 : 0;
    if (slowIntervalCount === 10) options.onLowSampleRate?.();
    const sample = {
      t,
      ax: ax - accelBias.x,
      ay: ay - accelBias.y,
      az: az - accelBias.z,
      gx: gx - gyroBias.x,
      gy: gy - gyroBias.y,
      gz: gz - gyroBias.z,
    };
    const accel = vec3.transformQuat(
      [0, 0, 0],
      [sample.ax, sample.ay, sample.az],
      filter.updateOrientation(sample),
    );
    accel[2] -= GRAVITY_MS2;
    const accelMs2 = vec3.length(accel);
    if (points.length === 0) {
      if (accelMs2 <= profile.triggerAccelMs2 || t < refractoryEndMs) return;
      vec3.zero(velocity);
    }
    vec3.scaleAndAdd(velocity, velocity, accel, intervalMs / MS_PER_S);
    const handSpeedKmh = vec3.length(velocity) * KMH_PER_MS;
    const wristSpeedKmh =
      Math.hypot(sample.gx, sample.gy, sample.gz) *
      profile.leverM *
      profile.wristWeight *
      KMH_PER_MS;
    points.push({ t, accelMs2, handSpeedKmh, speedKmh: handSpeedKmh + wristSpeedKmh });
    if (accelMs2 >= profile.endAccelMs2) lastActiveMs = t;
    if (t - lastActiveMs >= END_HOLD_MS) finishSwing();
  }

  return {
    pushSample,
    flushPendingSwing: () => {
      if (points.length > 0 && previousMs > lastActiveMs) finishSwing();
      points = [];
    },
    getLiveSpeedKmh: () => points[points.length - 1]?.speedKmh ?? 0,
    isSwingInProgress: () => points.length > 0,
  };
}
