import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import type { PathScene } from '@/logic/pathView/pathScene';
import { formatHalo, formatPolyline, formatTaperedLine } from '@/logic/pathView/svgPaths';

import { PART_COLORS } from './pathParts';

/** The floor, the shadow and the line. It renders again only when `scene` changes. */
export const PathDrawing = memo(function PathDrawing({ scene }: { scene: PathScene }): ReactNode {
  const colors = useColors();
  const glowId = useId();
  const { viewport, floor, shadow, parts, layers, referenceLine } = scene;

  return (
    <Svg {...viewport}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.14} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect {...viewport} fill={`url(#${glowId})`} />
      <Path d={formatPolyline(floor.rings[0])} fill={colors.textSecondary} fillOpacity={0.05} />
      <G fill="none" stroke={colors.textSecondary} strokeLinecap="round" strokeLinejoin="round">
        <Path d={floor.rings.map(formatPolyline).join('')} strokeOpacity={0.2} />
        <Path d={formatPolyline(floor.arrow)} strokeOpacity={0.4} />
        <Path testID="path-shadow" d={formatPolyline(shadow)} strokeOpacity={0.3} strokeWidth={3} />
      </G>
      {parts.map(({ part, points }) => (
        <Path
          key={part}
          d={formatHalo(points)}
          fill={colors[PART_COLORS[part]]}
          fillOpacity={0.11}
        />
      ))}
      {layers.map(({ part, segments }, layerIndex) => (
        <Path key={layerIndex} d={formatTaperedLine(segments)} fill={colors[PART_COLORS[part]]} />
      ))}
      {referenceLine.length > 0 && (
        <Path
          testID="path-reference"
          d={formatPolyline(referenceLine)}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={1.5}
          strokeDasharray="4 5"
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
});
