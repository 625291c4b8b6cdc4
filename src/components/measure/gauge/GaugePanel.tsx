import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import type { SwingSummary } from '@/logic/models/swing';
import { TIGHT_SPACING } from '@/theme/metrics';

import { GAUGE_CENTER, getGaugeScale } from './gaugeGeometry';
import { GaugeLegend } from './GaugeLegend';
import { RecordBurst } from './RecordBurst';
import { SpeedGauge } from './SpeedGauge';
import { RadarEstimate } from '../../radar/RadarEstimate';
import { layoutStyles } from '../../ui/layoutStyles';
import { StatusLine } from '../StatusLine';

/** At the default text size. With less room than this, the screen scrolls. */
const MIN_GAUGE_HEIGHT = 112;

/** Takes the screen's remaining height, and fits the gauge and its captions into it. */
export function GaugePanel({ lastSwing }: { lastSwing: SwingSummary | undefined }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const sportId = useSelectedSport();
  const panel = useLayoutSize();
  const captions = useLayoutSize();
  const scale = getGaugeScale(panel.width, panel.height - captions.height);

  return (
    <View
      onLayout={panel.onLayout}
      style={[layoutStyles.fill, { minHeight: MIN_GAUGE_HEIGHT * fontScale + captions.height }]}
    >
      <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
        {scale > 0 && <SpeedGauge lastSpeedKmh={lastSwing?.maxSpeedKmh ?? null} scale={scale} />}
        <View onLayout={captions.onLayout} style={styles.captions}>
          <RadarEstimate speedKmh={lastSwing?.maxSpeedKmh} sportId={sportId} align="center" />
          <StatusLine />
          <GaugeLegend lastSwing={lastSwing} />
        </View>
        <RecordBurst radius={GAUGE_CENTER * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { alignSelf: 'stretch', paddingTop: TIGHT_SPACING.xs },
});
