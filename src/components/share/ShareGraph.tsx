import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SHARE_CARD_PADDING, SHARE_CARD_SIZE } from './ShareCardFrame';
import type { Domain, Plot } from '../ui/charts/plot';

const GRAPH_HEIGHT = 124;
const GRAPH_BOUNDS = { left: 0, right: SHARE_CARD_SIZE.width, top: 8, bottom: GRAPH_HEIGHT - 2 };

interface ShareGraphProps {
  xDomain: Domain;
  /** The y axis runs from 0 to this speed. */
  maxSpeedKmh: number;
  /** Returns SVG elements. */
  renderSeries: (plot: Plot) => ReactNode;
}

/** A graph without axes, from one edge of a `ShareCard` to the other. */
export function ShareGraph({ xDomain, maxSpeedKmh, renderSeries }: ShareGraphProps): ReactNode {
  const plot: Plot = {
    ...GRAPH_BOUNDS,
    xScale: scaleLinear(xDomain, [GRAPH_BOUNDS.left, GRAPH_BOUNDS.right]),
    yScale: scaleLinear([0, maxSpeedKmh], [GRAPH_BOUNDS.bottom, GRAPH_BOUNDS.top]),
  };

  return (
    <View style={styles.graph}>
      <Svg width={SHARE_CARD_SIZE.width} height={GRAPH_HEIGHT}>
        {renderSeries(plot)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { marginHorizontal: -SHARE_CARD_PADDING },
});
