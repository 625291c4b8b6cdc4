import type { ReactNode } from 'react';
import { Text } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import { BRAND_MARK } from '@/theme/brandMark';
import { WORDMARK_STYLE } from '@/theme/typography';

import { LEFT_TO_RIGHT_STYLE } from './layoutStyles';
import { Row } from './Row';

const APP_NAME = 'Velarc';
const WORDMARK_MARK_SIZE = 26;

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

/** The mark with the app's name. */
export function Wordmark(): ReactNode {
  const { textPrimary } = useColors();

  return (
    <Row style={LEFT_TO_RIGHT_STYLE}>
      <BrandMark size={WORDMARK_MARK_SIZE} />
      <Text allowFontScaling={false} style={[WORDMARK_STYLE, { color: textPrimary }]}>
        {APP_NAME}
      </Text>
    </Row>
  );
}
