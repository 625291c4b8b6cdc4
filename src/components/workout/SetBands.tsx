import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import type { SetResult } from '@/logic/workouts/setResults';

import type { Plot } from '../ui/charts/plot';

const BAND_GAP = 4;
const BAND_RADIUS = 8;

/** Lets the grid lines show through. */
const BAND_OPACITY = 0.35;

interface SetBandsProps {
  /** Its x axis is the 1-based swing number. */
  plot: Plot;
  results: SetResult[];
}

/** Draws a background behind the points of each set. */
export function SetBands({ plot, results }: SetBandsProps): ReactNode {
  const colors = useColors();

  return results.map(({ setIndex, firstSwingIndex, swingCount }) => {
    const left = plot.xScale(firstSwingIndex + 0.5);
    const right = plot.xScale(firstSwingIndex + swingCount + 0.5);
    return (
      <Rect
        key={setIndex}
        x={left + BAND_GAP / 2}
        y={plot.top}
        width={Math.max(right - left - BAND_GAP, 0)}
        height={plot.bottom - plot.top}
        rx={BAND_RADIUS}
        fill={colors.border}
        fillOpacity={BAND_OPACITY}
      />
    );
  });
}
