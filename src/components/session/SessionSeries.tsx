import { area, curveLinear } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useLocalization } from '@/hooks/useLocalization';
import { useColors } from '@/hooks/useTheme';
import { convertFromKmh } from '@/logic/speedUnits';
import type { SessionStats } from '@/logic/stats/sessionStats';
import type { SpeedBucket } from '@/logic/stats/speedBuckets';

import { LineCurve, PointMarker } from '../ui/charts/Curves';
import type { Plot, PlotPoint } from '../ui/charts/plot';
import { getSetKindMark } from '../workout/setKindMarks';

const MARKER_RADII = { swing: 4.5, bestRing: 10, bestCenter: 5 };
const BAND_OPACITY = 0.45;

interface SessionSeriesProps {
  /** Its x axis is the 1-based swing number, and its y axis is in the user's speed unit. */
  plot: Plot;
  stats: SessionStats;
  buckets: SpeedBucket[];
}

/** Draws a point for each swing, or the range and the average of buckets that hold several. */
export function SessionSeries({ plot, stats, buckets }: SessionSeriesProps): ReactNode {
  const colors = useColors();
  const { unit } = useLocalization();
  const getX = (swingIndex: number): number => plot.xScale(swingIndex + 1);
  const getY = (speedKmh: number): number => plot.yScale(convertFromKmh(speedKmh, unit));

  const points = buckets.map<PlotPoint>((bucket) => [
    getX(bucket.centerIndex),
    getY(bucket.averageKmh),
  ]);
  const bestPoint: PlotPoint = [getX(stats.bestSwingIndex), getY(stats.bestKmh)];
  const createBandPath = area<SpeedBucket>()
    .x((bucket) => getX(bucket.centerIndex))
    .y0((bucket) => getY(bucket.slowestKmh))
    .y1((bucket) => getY(bucket.bestKmh));

  return (
    <>
      {buckets.length < stats.swingCount ? (
        <>
          <Path
            d={createBandPath(buckets) ?? ''}
            fill={colors.accentMuted}
            fillOpacity={BAND_OPACITY}
          />
          <LineCurve points={points} />
        </>
      ) : (
        <>
          <LineCurve points={points} interpolation={curveLinear} color="accentMuted" />
          {points.map((point, swingIndex) => (
            <PointMarker
              key={swingIndex}
              point={point}
              color={getSetKindMark(stats.swings[swingIndex])?.color}
              radius={MARKER_RADII.swing}
            />
          ))}
        </>
      )}
      <PointMarker point={bestPoint} color="accent" radius={MARKER_RADII.bestRing} />
      <PointMarker point={bestPoint} color="textPrimary" radius={MARKER_RADII.bestCenter} />
    </>
  );
}
