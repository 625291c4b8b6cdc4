import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { roundToDisplayedSpeed } from '@/logic/speedUnits';

import { AppText } from '../AppText';
import { Icon, type Glyph } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';

function getChangeGlyph(change: number): Glyph {
  if (change === 0) return MoveRight;
  return change > 0 ? TrendingUp : TrendingDown;
}

/** `label` with the arrow and the colour that match the sign of `changeKmh`. */
export function SpeedChange({ changeKmh, label }: { changeKmh: number; label: string }): ReactNode {
  const change = roundToDisplayedSpeed(changeKmh, useLocalization().unit);
  const color = change > 0 ? 'success' : 'textSecondary';

  return (
    <Row gap="xs" style={layoutStyles.shrink}>
      <Icon glyph={getChangeGlyph(change)} size="sm" color={color} />
      <AppText variant="captionStrong" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}
