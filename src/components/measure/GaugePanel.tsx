import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACING } from '@/theme/metrics';

import { GAUGE_SIZE } from './gaugeGeometry';
import { RecordBurst } from './RecordBurst';
import { SpeedGauge } from './SpeedGauge';
import { StatusLine } from './StatusLine';
import { layoutStyles } from '../ui/layoutStyles';

/** At the default text size. With less room than this, the screen scrolls. */
const MIN_GAUGE_HEIGHT = 120;
const MAX_GAUGE_SCALE = 1.12;

/** Takes the screen's remaining height, and fits the gauge and its status line into it. */
export function GaugePanel(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const panel = useLayoutSize();
  const statusLine = useLayoutSize();
  const scale = Math.min(
    panel.width / GAUGE_SIZE.width,
    (panel.height - statusLine.height) / GAUGE_SIZE.height,
    MAX_GAUGE_SCALE,
  );

  return (
    <View
      onLayout={panel.onLayout}
      style={[layoutStyles.fill, { minHeight: MIN_GAUGE_HEIGHT * fontScale + statusLine.height }]}
    >
      <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
        {scale > 0 && <SpeedGauge scale={scale} />}
        <View onLayout={statusLine.onLayout} style={styles.statusLine}>
          <StatusLine />
        </View>
        <RecordBurst radius={(GAUGE_SIZE.width * scale) / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statusLine: { alignSelf: 'stretch', paddingTop: SPACING.xs },
});
