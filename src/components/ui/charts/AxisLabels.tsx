import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { getLabelInterval, selectSeparateLabels } from './labelLayout';
import { AXIS_LABEL_HEIGHT, X_LABEL_OVERHANG, type AxisTick, type Plot } from './plot';
import { AppText } from '../AppText';

const Y_LABEL_BOX_WIDTH = 110;
const MIN_X_LABEL_GAP = SPACING.sm;

interface YAxisLabelsProps {
  plot: Plot;
  ticks: number[];
  unit: string | undefined;
}

export function YAxisLabels({ plot, ticks, unit }: YAxisLabelsProps): ReactNode {
  const { formatNumber } = useLocalization();
  const left = plot.left - SPACING.sm - Y_LABEL_BOX_WIDTH;

  return (
    <>
      {unit !== undefined && <AxisLabel text={unit} style={styles.unitLabel} />}
      {ticks.map((tick) => (
        <AxisLabel
          key={tick}
          text={formatNumber(tick)}
          style={[styles.yLabel, { left, top: plot.yScale(tick) - AXIS_LABEL_HEIGHT / 2 }]}
        />
      ))}
    </>
  );
}

/** Omits the labels that would overlap. Widths are measured, as they depend on script and font. */
export function XAxisLabels({ plot, ticks }: { plot: Plot; ticks: AxisTick[] }): ReactNode {
  const [widthsByLabel, setWidthsByLabel] = useState<Partial<Record<string, number>>>({});
  const bounds = { start: plot.left - X_LABEL_OVERHANG, end: plot.right + X_LABEL_OVERHANG };
  const labels = ticks.map((tick) => ({
    ...tick,
    ...getLabelInterval(plot.xScale(tick.value), widthsByLabel[tick.label] ?? 0, bounds),
    isMeasured: tick.label in widthsByLabel,
  }));
  const separateLabels = selectSeparateLabels(labels, MIN_X_LABEL_GAP);

  function storeWidth(label: string, width: number): void {
    // A hidden screen reports a width of 0.
    if (width > 0) setWidthsByLabel((widths) => ({ ...widths, [label]: width }));
  }

  return labels
    .filter((label) => !label.isMeasured || separateLabels.includes(label))
    .map(({ value, label, start, isMeasured }) => (
      <AxisLabel
        // A new text of the same width emits a layout event only in a new view.
        key={`${value}:${label}`}
        testID="x-axis-label"
        text={label}
        onLayout={({ nativeEvent }) => storeWidth(label, nativeEvent.layout.width)}
        style={isMeasured ? { left: start, top: plot.bottom + SPACING.xs } : styles.unmeasuredLabel}
      />
    ));
}

/** Uses native text, because SVG text does not shape Arabic or Indic scripts. */
function AxisLabel({ text, style, ...viewProps }: ViewProps & { text: string }): ReactNode {
  return (
    <View style={[styles.label, style]} {...viewProps}>
      <AppText variant="axis" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', height: AXIS_LABEL_HEIGHT, justifyContent: 'center' },
  unitLabel: { top: 0, left: 0 },
  yLabel: { width: Y_LABEL_BOX_WIDTH, alignItems: 'flex-end' },
  unmeasuredLabel: { left: 0, opacity: 0 },
});
