import { useState, type ReactNode } from 'react';

import { ProgressCharts } from '@/components/progress/ProgressCharts';
import { RecordCard } from '@/components/progress/RecordCard';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { AppText } from '@/components/ui/AppText';
import { FilterPills } from '@/components/ui/inputs/FilterPills';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { FullBleed, Screen, ScreenScrollView } from '@/components/ui/screen/Screen';
import { ScreenHeader } from '@/components/ui/screen/ScreenHeader';
import { TileGrid } from '@/components/ui/stats/TileGrid';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportOptions } from '@/hooks/useSportOptions';
import { SPORT_IDS, type SportId } from '@/logic/models/sport';
import { PROGRESS_RANGES, type ProgressRange } from '@/logic/stats/progress';

export default function ProgressScreen(): ReactNode {
  const { translate } = useLocalization();
  const sportOptions = useSportOptions();
  const rangeOptions = PROGRESS_RANGES.map((value) => ({
    value,
    label: translate(`progress.ranges.${value}`),
  }));

  const [range, setRange] = useState<ProgressRange>('week');
  const [filteredSportId, setFilteredSportId] = useState<SportId | null>(null);
  const measuredSportId = useSelectedSport();
  const sportId = filteredSportId ?? measuredSportId;

  return (
    <Screen>
      <ScreenHeader title={translate('tabs.progress')} />
      <HistoryLoadGate>
        <ScreenScrollView>
          <SegmentedControl
            accessibilityLabel={translate('progress.range')}
            options={rangeOptions}
            selectedValue={range}
            onSelect={setRange}
          />
          <FullBleed>
            <FilterPills
              accessibilityLabel={translate('measure.sport')}
              options={sportOptions}
              selectedValue={sportId}
              onSelect={setFilteredSportId}
            />
          </FullBleed>
          <ProgressCharts sportId={sportId} range={range} />
          <AppText role="heading" variant="sectionTitle">
            {translate('progress.records')}
          </AppText>
          <TileGrid>
            {SPORT_IDS.map((recordSportId) => (
              <RecordCard key={recordSportId} sportId={recordSportId} />
            ))}
          </TileGrid>
        </ScreenScrollView>
      </HistoryLoadGate>
    </Screen>
  );
}
