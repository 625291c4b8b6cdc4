import { max } from 'd3-array';
import { useMemo, type ReactNode } from 'react';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useSwingStore } from '@/hooks/useStores';
import type { Swing } from '@/logic/models/swing';

import { Headline } from '../ui/stats/Headline';
import { RecordBadge } from '../ui/stats/RecordBadge';
import { SpeedComparison } from '../ui/stats/SpeedComparison';

/** The max speed, and its difference from the same player's fastest other swing of the sport. */
export function SwingHeadline({ swing }: { swing: Swing }): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const isRecord = useIsRecord(swing.id);
  const isHistoryLoaded = useSwingStore((state) => state.loadStatus === 'ready');
  const sportSwings = useSportSwings(swing.sportId, swing.playerId);
  const fastestOtherKmh = useMemo(
    () => max(sportSwings, (other) => (other.id === swing.id ? undefined : other.maxSpeedKmh)),
    [sportSwings, swing.id],
  );

  return (
    <Headline label={translate('swing.maxSpeed')} quantity={formatSpeed(swing.maxSpeedKmh)}>
      {isRecord && <RecordBadge label={translate('common.record')} />}
      {isHistoryLoaded && fastestOtherKmh !== undefined && (
        <SpeedComparison
          speedKmh={swing.maxSpeedKmh}
          baselineKmh={fastestOtherKmh}
          label={translate(isRecord ? 'swing.overNextBest' : 'swing.versusRecord')}
          tieLabel={translate(isRecord ? 'swing.tiesNextBest' : 'swing.tiesRecord')}
        />
      )}
    </Headline>
  );
}
