import type { ReactNode } from 'react';

import { useTodayIndex } from '@/hooks/useClock';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useRecord } from '@/hooks/useRecord';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useSwingStore } from '@/hooks/useStores';
import { getPeriod, selectSwingsInRange } from '@/logic/stats/periods';
import type { SessionStats } from '@/logic/stats/sessionStats';

import { TempoTile } from '../tempo/TempoTile';
import { StatTile } from '../ui/stats/StatTile';
import { TileGrid } from '../ui/stats/TileGrid';

interface MeasureTilesProps {
  sessionStats: SessionStats | null;
}

/** The figures of a session that is running or can be resumed, or else those of the sport. */
export function MeasureTiles({ sessionStats }: MeasureTilesProps): ReactNode {
  const status = useMeasurementStatus();
  const isInSession = status === 'measuring' || status === 'interrupted';
  return isInSession ? <SessionTiles sessionStats={sessionStats} /> : <SportTiles />;
}

function SessionTiles({ sessionStats }: MeasureTilesProps): ReactNode {
  const { translate, formatOptionalSpeed, formatCount } = useLocalization();
  const sportId = useSelectedSport();

  return (
    <TileGrid>
      <StatTile
        label={translate('measure.average')}
        quantity={formatOptionalSpeed(sessionStats?.averageKmh)}
      />
      <RecordTile />
      {sportId === 'golf' ? (
        <TempoTile tempo={sessionStats?.swings.at(-1)?.tempo} />
      ) : (
        <StatTile
          label={translate('measure.swings')}
          quantity={formatCount(sessionStats?.swingCount ?? 0)}
          color={sessionStats ? 'textPrimary' : 'textSecondary'}
        />
      )}
    </TileGrid>
  );
}

function SportTiles(): ReactNode {
  const { translate, formatSpeed, formatNumber } = useLocalization();
  const swings = useSportSwings(useSelectedSport());
  const isLoaded = useSwingStore((state) => state.loadStatus === 'ready');
  const lastSwing = swings.at(-1);
  const count = selectSwingsInRange(swings, getPeriod(useTodayIndex(), 'week')).length;
  const weekQuantity = {
    value: formatNumber(count),
    unit: translate('measure.swingUnit', { count }),
    text: translate('common.swingCount', { count }),
  };

  return (
    <TileGrid>
      <StatTile
        label={translate('measure.lastSwing')}
        quantity={lastSwing && formatSpeed(lastSwing.maxSpeedKmh)}
      />
      <RecordTile />
      <StatTile
        label={translate('measure.thisWeek')}
        quantity={isLoaded ? weekQuantity : undefined}
        color={count > 0 ? 'textPrimary' : 'textSecondary'}
      />
    </TileGrid>
  );
}

function RecordTile(): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const record = useRecord(useSelectedSport());

  return (
    <StatTile
      label={translate('common.record')}
      quantity={record && formatSpeed(record.maxSpeedKmh)}
      color="accentText"
    />
  );
}
