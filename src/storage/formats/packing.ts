// Converts between the domain types and the compact shapes of the current format.
import type { Swing, SwingPath } from '@/logic/models/swing';
import type { OutboxEntry } from '@/logic/watch/delivery';

import type * as stored from './version2';

const MM_PER_M = 1000;

function convertToMm(lengthM: number): number {
  return Math.round(lengthM * MM_PER_M);
}

function packPath(path: SwingPath): stored.Path {
  return {
    ...path,
    points: path.points.map(({ tMs, xM, yM, zM }) => [
      tMs,
      convertToMm(xM),
      convertToMm(yM),
      convertToMm(zM),
    ]),
  };
}

function unpackPath(path: stored.Path): SwingPath {
  return {
    ...path,
    points: path.points.map(([tMs, xMm, yMm, zMm]) => ({
      tMs,
      xM: xMm / MM_PER_M,
      yM: yMm / MM_PER_M,
      zM: zMm / MM_PER_M,
    })),
  };
}

export function packSwing(swing: Swing): stored.Swing {
  return {
    ...swing,
    samples: swing.samples.map(({ tMs, accelMs2, speedKmh }) => [tMs, accelMs2, speedKmh]),
    path: swing.path && packPath(swing.path),
  };
}

export function unpackSwing(swing: stored.Swing): Swing {
  return {
    ...swing,
    samples: swing.samples.map(([tMs, accelMs2, speedKmh]) => ({ tMs, accelMs2, speedKmh })),
    path: swing.path && unpackPath(swing.path),
  };
}

export function packOutboxEntry(entry: OutboxEntry): stored.OutboxEntry {
  return { ...entry, swing: entry.swing && packSwing(entry.swing) };
}

export function unpackOutboxEntry(entry: stored.OutboxEntry): OutboxEntry {
  return { ...entry, swing: entry.swing && unpackSwing(entry.swing) };
}
