import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentSession } from '@/hooks/useCurrentSession';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSessionStats } from '@/hooks/useSessionStats';
import { SPACING } from '@/theme/metrics';

import { ActivityPanel } from './ActivityPanel';
import { CalibrationBanner } from './CalibrationBanner';
import { GaugePanel } from './gauge/GaugePanel';
import { MeasureControls } from './MeasureControls';
import { MeasureHeader } from './MeasureHeader';
import { MeasureScrollView } from './MeasureScrollView';
import { MeasureTiles } from './MeasureTiles';
import { SportChips } from './SportChips';
import { StorageNotice } from '../storage/StorageNotice';
import { FullBleed } from '../ui/screen/Screen';

/** The contents of Measure unless a workout or a contest is active. */
export function FreeSwingsView(): ReactNode {
  const styles = useIsCompactScreen() ? compactStyles : regularStyles;
  // With large text, a banner above the gauge would push the reading out of view.
  const hasLargeText = useHasLargeText();
  const sportId = useSelectedSport();
  const playerId = useSelectedPlayer().id;
  const session = useCurrentSession();
  const isSelectedSession = session?.sportId === sportId && session.playerId === playerId;
  const sessionStats = useSessionStats(isSelectedSession ? session.id : null);

  return (
    <>
      <MeasureHeader />
      <MeasureScrollView>
        <FullBleed>
          <SportChips />
        </FullBleed>
        <StorageNotice />
        {!hasLargeText && <CalibrationBanner />}
        <GaugePanel lastSwing={sessionStats?.swings.at(-1)} />
        {hasLargeText && <CalibrationBanner />}
        <MeasureTiles sessionStats={sessionStats} />
        <View style={styles.activity}>
          <ActivityPanel sessionStats={sessionStats} />
        </View>
      </MeasureScrollView>
      <MeasureControls />
    </>
  );
}

const regularStyles = StyleSheet.create({
  activity: { minHeight: 100, gap: SPACING.md },
});

const compactStyles = StyleSheet.create({
  activity: { minHeight: 70, gap: SPACING.sm },
});
