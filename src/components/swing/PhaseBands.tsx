import { cumsum } from 'd3-array';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import type { SwingPhases } from '@/logic/models/swing';

import { PHASES } from './phases';
import type { Plot } from '../ui/charts/plot';

const BAND_OPACITY = 0.15;
const BAND_GAP = 1;
const BASE_STRIP_HEIGHT = 3;

export function PhaseBands({ plot, phases }: { plot: Plot; phases: SwingPhases }): ReactNode {
  const colors = useColors();
  const endTimesMs = cumsum(PHASES, ({ key }) => phases[key]);

  return PHASES.map(({ key, color }, phaseIndex) => {
    const endMs = endTimesMs[phaseIndex];
    const x = plot.xScale(endMs - phases[key]);
    const width = Math.max(plot.xScale(endMs) - x - BAND_GAP, 0);
    return (
      <G key={key} fill={colors[color]}>
        <Rect
          x={x}
          y={plot.top}
          width={width}
          height={plot.bottom - plot.top}
          fillOpacity={BAND_OPACITY}
        />
        <Rect x={x} y={plot.bottom} width={width} height={BASE_STRIP_HEIGHT} />
      </G>
    );
  });
}
