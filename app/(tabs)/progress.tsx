import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { FilterPills } from '@/components/FilterPills';
import { GoalSection } from '@/components/goal/GoalSection';
import { HistoryLoadGate } from '@/components/HistoryLoadGate';
import { RecordCard } from '@/components/progress/RecordCard';
import { SpeedHistoryCard } from '@/components/progress/SpeedHistoryCard';
import { SwingCountCard } from '@/components/progress/SwingCountCard';
import { FullBleed, Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TileGrid } from '@/components/StatTile';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportOptions } from '@/hooks/useSportOptions';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useTodayIndex } from '@/hooks/useTodayIndex';
import { SPORT_IDS, type SportId } from '@/logic/models/sport';
import { computeProgress, PROGRESS_RANGES, type ProgressRange } from '@/logic/stats/progress';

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

  const swings = useSportSwings(sportId);
  const todayIndex = useTodayIndex();
  const progress = useMemo(
    () => computeProgress(swings, range, todayIndex),
    [swings, range, todayIndex],
  );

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
          {progress.total.swingCount === 0 && (
            <Banner
              glyph={ChartLine}
              title={translate('progress.empty')}
              message={translate('progress.emptyHint')}
            />
          )}
          <SpeedHistoryCard progress={progress} sportId={sportId} />
          <GoalSection sportId={sportId} />
          <SwingCountCard progress={progress} />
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
