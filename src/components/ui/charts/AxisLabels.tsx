import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import type { AxisTick, Plot } from './plot';
import { AppText } from '../AppText';

const LABEL_BOX = { width: 110, height: 20 };

/** A label whose tick is this close to an end of the axis aligns with that end. */
const EDGE_DISTANCE = 26;

/** A label of at most this many characters fits centred under any tick. */
const MAX_NARROW_LABEL_LENGTH = 3;

interface AxisLabelsProps {
  plot: Plot;
  xTicks: AxisTick[];
  yTicks: number[];
  yUnit: string | undefined;
}

function getXLabelPosition({ left, right, xScale }: Plot, { value, label }: AxisTick): ViewStyle {
  const x = xScale(value);
  const isWide = label.length > MAX_NARROW_LABEL_LENGTH;
  if (isWide && x - left < EDGE_DISTANCE) return { left, alignItems: 'flex-start' };
  if (isWide && right - x < EDGE_DISTANCE) {
    return { left: right - LABEL_BOX.width, alignItems: 'flex-end' };
  }
  return { left: x - LABEL_BOX.width / 2, alignItems: 'center' };
}

/** Uses native text, because SVG text does not shape Arabic or Indic scripts. */
export function AxisLabels({ plot, xTicks, yTicks, yUnit }: AxisLabelsProps): ReactNode {
  const { formatNumber } = useLocalization();
  const yLabelLeft = plot.left - SPACING.sm - LABEL_BOX.width;

  return (
    <>
      {yUnit !== undefined && (
        <AxisLabel text={yUnit} position={{ top: 0, left: 0, alignItems: 'flex-start' }} />
      )}
      {yTicks.map((tick) => (
        <AxisLabel
          key={tick}
          text={formatNumber(tick)}
          position={{
            top: plot.yScale(tick) - LABEL_BOX.height / 2,
            left: yLabelLeft,
            alignItems: 'flex-end',
          }}
        />
      ))}
      {xTicks.map((tick) => (
        <AxisLabel
          key={tick.value}
          text={tick.label}
          position={{ top: plot.bottom + SPACING.xs, ...getXLabelPosition(plot, tick) }}
        />
      ))}
    </>
  );
}

function AxisLabel({ text, position }: { text: string; position: ViewStyle }): ReactNode {
  return (
    <View style={[styles.labelBox, position]}>
      <AppText variant="axis" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  labelBox: { ...LABEL_BOX, position: 'absolute', justifyContent: 'center' },
});
