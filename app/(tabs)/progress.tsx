import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerSwitcher } from '@/components/players/PlayerSwitcher';
import { ProgressCharts } from '@/components/progress/ProgressCharts';
import { RecordAndGoalCard } from '@/components/progress/RecordAndGoalCard';
import { RecordCard } from '@/components/progress/RecordCard';
import { useProgressLink } from '@/components/progress/useProgressLink';
import { useProgressSport } from '@/components/progress/useProgressSport';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { ToastSpacer } from '@/components/toasts/ToastSpacer';
import { AppText } from '@/components/ui/AppText';
import { RangeControl } from '@/components/ui/inputs/RangeControl';
import { SportFilter } from '@/components/ui/inputs/SportFilter';
import { Screen, ScreenScrollView } from '@/components/ui/screen/Screen';
import { ScreenHeader } from '@/components/ui/screen/ScreenHeader';
import { TileGrid } from '@/components/ui/stats/TileGrid';
import { useLocalization } from '@/hooks/useLocalization';
import { useSportOptions } from '@/hooks/useSportOptions';
import { SPORT_IDS } from '@/logic/models/sport';
import type { ProgressRange } from '@/logic/stats/progress';
import { SPACING } from '@/theme/metrics';

export default function ProgressScreen(): ReactNode {
  const { translate } = useLocalization();
  const sportOptions = useSportOptions();
  const [sportId, selectSport] = useProgressSport();
  const [range, setRange] = useState<ProgressRange>('week');
  useProgressLink((selection) => {
    selectSport(selection.sportId);
    setRange(selection.range);
  });

  return (
    <Screen>
      <ScreenHeader
        title={translate('tabs.progress')}
        accessory={<PlayerSwitcher variant="pill" />}
      />
      <HistoryLoadGate>
        <View style={styles.filter}>
          <SportFilter options={sportOptions} selectedValue={sportId} onSelect={selectSport} />
        </View>
        <ScreenScrollView>
          <StorageNotice />
          <RecordAndGoalCard sportId={sportId} />
          <RangeControl range={range} onSelect={setRange} />
          <ProgressCharts sportId={sportId} range={range} />
          <AppText role="heading" variant="sectionTitle">
            {translate('progress.records')}
          </AppText>
          <TileGrid>
            {SPORT_IDS.map((recordSportId) => (
              <RecordCard key={recordSportId} sportId={recordSportId} />
            ))}
          </TileGrid>
          <ToastSpacer />
        </ScreenScrollView>
      </HistoryLoadGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
