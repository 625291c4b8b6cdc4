import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActivityPanel } from '@/components/measure/ActivityPanel';
import { CalibrationBanner } from '@/components/measure/CalibrationBanner';
import { GaugePanel } from '@/components/measure/gauge/GaugePanel';
import { MeasureControls } from '@/components/measure/MeasureControls';
import { MeasureHeader } from '@/components/measure/MeasureHeader';
import { MeasureTiles } from '@/components/measure/MeasureTiles';
import { SportChips } from '@/components/measure/SportChips';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { FullBleed, Screen, ScreenScrollView } from '@/components/ui/screen/Screen';
import { useCurrentSession } from '@/hooks/useCurrentSession';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSessionStats } from '@/hooks/useSessionStats';
import { SPACING } from '@/theme/metrics';

export default function MeasureScreen(): ReactNode {
  const styles = useIsCompactScreen() ? compactStyles : regularStyles;
  const sportId = useSelectedSport();
  const playerId = useSelectedPlayer().id;
  const session = useCurrentSession();
  const isSelectedSession = session?.sportId === sportId && session.playerId === playerId;
  const sessionStats = useSessionStats(isSelectedSession ? session.id : null);

  return (
    <Screen>
      <MeasureHeader />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <FullBleed>
          <SportChips />
        </FullBleed>
        <StorageNotice />
        <CalibrationBanner />
        <GaugePanel lastSwing={sessionStats?.swings.at(-1)} />
        <MeasureTiles sessionStats={sessionStats} />
        <View style={styles.activity}>
          <ActivityPanel sessionStats={sessionStats} />
        </View>
      </ScreenScrollView>
      <MeasureControls />
    </Screen>
  );
}

const regularStyles = StyleSheet.create({
  content: { paddingBottom: 0 },
  activity: { minHeight: 100, gap: SPACING.md },
});

const compactStyles = StyleSheet.create({
  content: { paddingBottom: 0, gap: SPACING.sm },
  activity: { minHeight: 70, gap: SPACING.sm },
});
