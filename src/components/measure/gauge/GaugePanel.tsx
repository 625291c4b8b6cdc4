import type { ReactNode } from 'react';

import { useSelectedSport } from '@/hooks/useSelectedSport';
import type { SwingSummary } from '@/logic/models/swing';

import { GaugeFrame } from './GaugeFrame';
import { GaugeLegend } from './GaugeLegend';
import { SpeedGauge } from './SpeedGauge';
import { RadarEstimate } from '../../radar/RadarEstimate';
import { StatusLine } from '../StatusLine';

/** The gauge of free swings, with its captions. */
export function GaugePanel({ lastSwing }: { lastSwing: SwingSummary | undefined }): ReactNode {
  const sportId = useSelectedSport();

  return (
    <GaugeFrame renderGauge={(scale) => <SpeedGauge lastSwing={lastSwing} scale={scale} />}>
      <RadarEstimate speedKmh={lastSwing?.maxSpeedKmh} sportId={sportId} align="center" />
      <StatusLine />
      <GaugeLegend lastSwing={lastSwing} />
    </GaugeFrame>
  );
}
