import { max, maxIndex, ticks } from 'd3-array';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { Swing, SwingSample } from '@/logic/models/swing';
import { convertFromKmh } from '@/logic/speedUnits';

import { PhaseBands } from './PhaseBands';
import { Chart } from '../ui/charts/Chart';
import { LineCurve, PointMarker } from '../ui/charts/Curves';
import { projectPoints, type ChartPoint, type Plot } from '../ui/charts/plot';

const CHART_HEIGHT = 190;
const X_TICK_COUNT = 3;

/** Keeps the peak marker inside the phase bands. */
const PEAK_HEADROOM_RATIO = 1.04;

export const CURVE_KINDS = ['acceleration', 'speed'] as const;
export type CurveKind = (typeof CURVE_KINDS)[number];

interface SwingCurveChartProps {
  swing: Swing;
  curveKind: CurveKind;
  /** Drawn as a dashed line, on the time axis of `swing`. */
  referenceSamples: SwingSample[];
}

export function SwingCurveChart({
  swing,
  curveKind,
  referenceSamples,
}: SwingCurveChartProps): ReactNode {
  const { translate, formatAcceleration, formatDuration, formatSpeed, unit } = useLocalization();
  const { samples, durationMs, phases } = swing;
  const isSpeed = curveKind === 'speed';

  function getPoint({ tMs, speedKmh, accelMs2 }: SwingSample): ChartPoint {
    return { x: tMs, y: isSpeed ? convertFromKmh(speedKmh, unit) : accelMs2 };
  }

  const points = samples.map(getPoint);
  const referencePoints = referenceSamples.map(getPoint);
  const peakIndex = maxIndex(points, ({ y }) => y);
  const peak = isSpeed ? formatSpeed(swing.maxSpeedKmh) : formatAcceleration(swing.peakAccelMs2);
  const peakTime = formatDuration(samples[peakIndex]?.tMs ?? 0);
  const highestY = max([...points, ...referencePoints], ({ y }) => y) ?? 1;

  function renderSeries(plot: Plot): ReactNode {
    const plotPoints = projectPoints(plot, points);
    return (
      <>
        <PhaseBands plot={plot} phases={phases} />
        <LineCurve points={projectPoints(plot, referencePoints)} isSecondary />
        <LineCurve points={plotPoints} color="textPrimary" />
        {peakIndex >= 0 && <PointMarker point={plotPoints[peakIndex]} color="accent" />}
      </>
    );
  }

  return (
    <Chart
      accessibilityLabel={translate(`swing.curveSummary.${curveKind}`, {
        value: peak.text,
        time: peakTime.text,
      })}
      height={CHART_HEIGHT}
      xDomain={[0, durationMs]}
      xTicks={ticks(0, durationMs, X_TICK_COUNT).map((value) => ({
        value,
        label: formatDuration(value).text,
      }))}
      yDomain={[0, highestY * PEAK_HEADROOM_RATIO]}
      yUnit={peak.unit}
      points={points}
      describePoint={(pointIndex) => {
        const { tMs, speedKmh, accelMs2 } = samples[pointIndex];
        const quantity = isSpeed ? formatSpeed(speedKmh) : formatAcceleration(accelMs2);
        return { value: quantity.text, details: [formatDuration(tMs).text] };
      }}
      renderSeries={renderSeries}
    />
  );
}
