import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import { BRAND_MARK } from '@/theme/brandMark';

export function BrandMark({ size }: { size: number }): ReactNode {
  const { accent } = useColors();
  const { viewBoxSize, arcPath, trailPath, trailOpacity, ball } = BRAND_MARK;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <Path d={arcPath} fill={accent} />
      <Path d={trailPath} fill={accent} fillOpacity={trailOpacity} />
      <Circle {...ball} fill={accent} />
    </Svg>
  );
}
