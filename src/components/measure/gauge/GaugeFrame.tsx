import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { TIGHT_SPACING } from '@/theme/metrics';

import { GAUGE_CENTER, getGaugeScale } from './gaugeGeometry';
import { RecordBurst } from './RecordBurst';
import { layoutStyles } from '../../ui/layoutStyles';

/** At the default text size. With less room than this, the screen scrolls. */
const MIN_GAUGE_HEIGHT = 112;

interface GaugeFrameProps {
  /** `scale` is relative to `GAUGE_SIZE`. */
  renderGauge: (scale: number) => ReactNode;
  /** The captions under the gauge. */
  children: ReactNode;
}

/** Takes the screen's remaining height, and fits the gauge and its captions into it. */
export function GaugeFrame({ renderGauge, children }: GaugeFrameProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const panel = useLayoutSize();
  const captions = useLayoutSize();
  const scale = getGaugeScale(panel.width, panel.height - captions.height);

  return (
    <View
      onLayout={panel.onLayout}
      style={[layoutStyles.fill, { minHeight: MIN_GAUGE_HEIGHT * fontScale + captions.height }]}
    >
      <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
        {scale > 0 && renderGauge(scale)}
        <View onLayout={captions.onLayout} style={styles.captions}>
          {children}
        </View>
        <RecordBurst radius={GAUGE_CENTER * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { alignSelf: 'stretch', paddingTop: TIGHT_SPACING.xs },
});
