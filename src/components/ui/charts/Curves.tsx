import { area, curveMonotoneX, line, type CurveFactory } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';

import type { PlotPoint } from './plot';

interface CurveProps {
  /** In ascending `x`. */
  points: PlotPoint[];
  interpolation?: CurveFactory;
}

interface LineCurveProps extends CurveProps {
  color?: ColorName;
  /** Draws a thinner, dashed line, for a series that serves as a comparison. */
  isSecondary?: boolean;
}

export function LineCurve({
  points,
  interpolation = curveMonotoneX,
  color = 'accentText',
  isSecondary,
}: LineCurveProps): ReactNode {
  const colors = useColors();

  return (
    <Path
      d={line().curve(interpolation)(points) ?? ''}
      fill="none"
      stroke={colors[color]}
      strokeWidth={isSecondary ? 1.5 : 2.5}
      strokeDasharray={isSecondary ? '4 5' : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface AreaCurveProps extends CurveProps {
  baselineY: number;
}

/** The accent line over a fill that fades towards `baselineY`. */
export function AreaCurve({
  points,
  interpolation = curveMonotoneX,
  baselineY,
}: AreaCurveProps): ReactNode {
  const { accent } = useColors();
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={accent} stopOpacity={0.34} />
          <Stop offset={1} stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={area().curve(interpolation).y0(baselineY)(points) ?? ''}
        fill={`url(#${gradientId})`}
      />
      <LineCurve points={points} interpolation={interpolation} />
    </>
  );
}

interface PointMarkerProps {
  point: PlotPoint;
  color?: ColorName;
  radius?: number;
}

export function PointMarker({
  point: [x, y],
  color = 'accentText',
  radius = 5.5,
}: PointMarkerProps): ReactNode {
  const colors = useColors();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={colors[color]}
      stroke={colors.surface}
      strokeWidth={radius / 3}
    />
  );
}
