import { groups, max, mean } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { SwingPath } from '@/logic/models/swing';
import { computePathErrorM } from '@dev/simulator/pathError';

import type { OpticalSwing } from './opticalSwings';
import { describePercentage, PERCENT_FORMAT, type Metric } from '../cli/metrics';

const CM_PER_M = 100;

type SwingWithPath = OpticalSwing & { path: SwingPath };

function computeErrorCm({ path, swing, positionRows }: SwingWithPath): number {
  const timesMs = positionRows.map(({ t }) => t - swing.startMs);
  const [getX, getY, getZ] = (['x', 'y', 'z'] as const).map((axis) =>
    scaleLinear(
      timesMs,
      positionRows.map((row) => row[axis]),
    ),
  );
  return CM_PER_M * computePathErrorM(path.points, (tMs) => [getX(tMs), getY(tMs), getZ(tMs)]);
}

function computeSpeedErrorPercent({ path, reference }: SwingWithPath): number {
  return 100 * Math.abs(path.maxHandSpeedKmh / reference.maxHandSpeedKmh - 1);
}

function describePathError(sport: string, swings: readonly SwingWithPath[]): Metric {
  const errorsCm = swings.map(computeErrorCm);
  return {
    name: `Mean path error, ${sport}`,
    value: mean(errorsCm),
    unit: 'cm',
    decimalCount: 1,
    target: { max: 8 },
    detail: `${swings.length} swings, worst ${max(errorsCm)?.toFixed(1)} cm`,
  };
}

export function scorePath(opticalSwings: readonly OpticalSwing[]): Metric[] {
  const swingsWithPath = opticalSwings.flatMap((opticalSwing) => {
    const { path } = opticalSwing.swing;
    return path ? { ...opticalSwing, path } : [];
  });
  return [
    {
      name: 'Optical swings with a path',
      ...describePercentage(swingsWithPath.length, opticalSwings.length),
      target: { min: 95 },
    },
    ...groups(swingsWithPath, ({ sport }) => sport).map(([sport, swings]) =>
      describePathError(sport, swings),
    ),
    {
      name: 'Mean error of the top hand speed',
      value: mean(swingsWithPath, computeSpeedErrorPercent),
      ...PERCENT_FORMAT,
      target: { max: 5 },
    },
  ];
}
