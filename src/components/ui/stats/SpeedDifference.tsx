import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { compareSpeeds } from '@/logic/speedUnits';

import { AppText } from '../AppText';
import { Icon, type Glyph } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';

function getTrendGlyph(speedOrder: number): Glyph {
  if (speedOrder === 0) return MoveRight;
  return speedOrder > 0 ? TrendingUp : TrendingDown;
}

interface SpeedDifferenceProps {
  speedKmh: number;
  baselineKmh: number;
  label: string;
}

/** `label` with the arrow and the colour that show how `speedKmh` compares with `baselineKmh`. */
export function SpeedDifference({ speedKmh, baselineKmh, label }: SpeedDifferenceProps): ReactNode {
  const speedOrder = compareSpeeds(speedKmh, baselineKmh);
  const color = speedOrder > 0 ? 'success' : 'textSecondary';

  return (
    <Row gap="xs" style={layoutStyles.shrink}>
      <Icon glyph={getTrendGlyph(speedOrder)} size="sm" color={color} />
      <AppText variant="captionStrong" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}
