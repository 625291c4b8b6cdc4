import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useRecord } from '@/hooks/useRecord';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSwingStore } from '@/hooks/useStores';

import { StatTile } from '../ui/stats/StatTile';
import { TileGrid } from '../ui/stats/TileGrid';

export function MeasureTiles({ sessionSwingCount }: { sessionSwingCount: number }): ReactNode {
  const { translate, formatSpeed, formatCount } = useLocalization();
  const sportId = useSelectedSport();
  const record = useRecord(sportId);
  const lastSwing = useSwingStore((state) =>
    state.summaries.findLast((swing) => swing.sportId === sportId),
  );

  return (
    <TileGrid>
      <StatTile
        label={translate('measure.lastSwing')}
        quantity={lastSwing && formatSpeed(lastSwing.maxSpeedKmh)}
      />
      <StatTile
        label={translate('common.record')}
        quantity={record && formatSpeed(record.maxSpeedKmh)}
        color="accentText"
      />
      <StatTile
        label={translate('measure.swings')}
        quantity={formatCount(sessionSwingCount)}
        color={sessionSwingCount === 0 ? 'textSecondary' : 'textPrimary'}
      />
    </TileGrid>
  );
}
