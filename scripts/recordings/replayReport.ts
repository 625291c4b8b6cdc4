import { roundToDecimals } from '@/logic/motion/rounding';
import type { ReplayedSwing, ReplayResult } from '@dev/simulator/replaySamples';

import { formatTable } from '../cli/formatTable';

const TABLE_HEADER = [
  'start ms',
  'duration ms',
  'max km/h',
  'avg km/h',
  'peak m/s²',
  'phases ms',
  'side',
  'saturated',
  'path m',
  'tempo ms',
];

function roundTimeMs(timeMs: number): number {
  return roundToDecimals(timeMs, 2);
}

function formatSwingRow(swing: ReplayedSwing): string[] {
  const { prepMs, accelMs, followMs } = swing.phases;
  return [
    swing.startMs.toFixed(0),
    swing.durationMs.toFixed(0),
    swing.maxSpeedKmh.toFixed(1),
    swing.avgSpeedKmh.toFixed(1),
    swing.peakAccelMs2.toFixed(1),
    `${prepMs}/${accelMs}/${followMs}`,
    swing.strokeSide ?? '-',
    swing.isSaturated ? 'yes' : 'no',
    swing.path?.lengthM.toFixed(2) ?? swing.pathOmissionReason ?? '-',
    swing.tempo ? `${swing.tempo.backswingMs}:${swing.tempo.downswingMs}` : '-',
  ];
}

export function formatReplayTable(file: string, { swings, rejections }: ReplayResult): string {
  return [
    `${file}: ${swings.length} counted, ${rejections.length} rejected`,
    ...(swings.length > 0 ? [formatTable([TABLE_HEADER, ...swings.map(formatSwingRow)])] : []),
    ...rejections.map(({ startMs, reason }) => `rejected at ${startMs.toFixed(0)} ms: ${reason}`),
    '',
  ].join('\n');
}

export function formatReplayJson(file: string, { swings, rejections }: ReplayResult): string {
  return JSON.stringify({
    file,
    swings: swings.map((swing) => ({
      startMs: roundTimeMs(swing.startMs),
      durationMs: swing.durationMs,
      maxSpeedKmh: swing.maxSpeedKmh,
      avgSpeedKmh: swing.avgSpeedKmh,
      peakAccelMs2: swing.peakAccelMs2,
      phases: swing.phases,
      isSaturated: swing.isSaturated,
      strokeSide: swing.strokeSide,
      path: swing.path,
      pathOmissionReason: swing.pathOmissionReason,
      tempo: swing.tempo,
      emittedAtMs: roundTimeMs(swing.emittedAtMs),
    })),
    rejections: rejections.map(({ startMs, reason }) => ({
      startMs: roundTimeMs(startMs),
      reason,
    })),
  });
}
