import { scaleLinear } from 'd3-scale';
import { curveLinear } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { SwingSummary } from '@/logic/models/swing';
import { computeSpeedBuckets } from '@/logic/stats/speedBuckets';
import { computeSpeedAxis } from '@/logic/stats/speedScales';
import { selectRegularSwings } from '@/logic/stats/speedStats';

import { AreaCurve, PointMarker } from '../ui/charts/Curves';
import type { PlotPoint } from '../ui/charts/plot';

const WIDTH = 56;
const MIN_WIDTH = 32;
const HEIGHT = 30;
const MAX_POINT_COUNT = 8;

/** Keeps the round caps of the line inside the `Svg`. */
const LINE_CAP_INSET = 2;

/** A session's speeds in swing order. It scales down when the text beside it needs the width. */
export function SessionSparkline({ swings }: { swings: readonly SwingSummary[] }): ReactNode {
  const regularSwings = selectRegularSwings(swings);
  const drawnSwings = regularSwings.length > 0 ? regularSwings : swings;
  const buckets = computeSpeedBuckets(drawnSwings, MAX_POINT_COUNT);
  const xScale = scaleLinear([0, buckets.length - 1], [LINE_CAP_INSET, WIDTH - LINE_CAP_INSET]);
  const yScale = scaleLinear(computeSpeedAxis(drawnSwings), [HEIGHT, 0]);
  const points = buckets.map<PlotPoint>(({ averageKmh }, bucketIndex) => [
    xScale(bucketIndex),
    yScale(averageKmh),
  ]);

  return (
    <View aria-hidden style={styles.sparkline}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {points.length === 1 ? (
          <PointMarker point={points[0]} radius={4} />
        ) : (
          <AreaCurve points={points} interpolation={curveLinear} baselineY={HEIGHT} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { flexGrow: 1, width: MIN_WIDTH, maxWidth: WIDTH, marginStart: 'auto' },
});
