import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { SportId } from '@/logic/models/sport';
import { estimateRadarKmh } from '@/logic/radar/radarMatch';

import { useRadarMatch } from './useRadarMatch';
import { AppText } from '../ui/AppText';

interface RadarEstimateProps {
  /** Velarc's own speed. Undefined before the first swing. */
  speedKmh: number | undefined;
  sportId: SportId;
  /** Defaults to the selected player. */
  playerId?: string;
  align?: 'start' | 'center';
}

/** The second line under a speed. Renders nothing without a radar match. */
export function RadarEstimate({
  speedKmh,
  sportId,
  playerId,
  align,
}: RadarEstimateProps): ReactNode {
  const { translate, formatWholeSpeed } = useLocalization();
  const match = useRadarMatch(sportId, playerId);
  if (match === undefined) return null;

  return (
    <AppText color={speedKmh === undefined ? 'textSecondary' : 'textPrimary'} align={align}>
      {speedKmh === undefined
        ? translate('radar.matched')
        : translate('radar.estimate', {
            speed: formatWholeSpeed(estimateRadarKmh(speedKmh, match)).text,
          })}
    </AppText>
  );
}
