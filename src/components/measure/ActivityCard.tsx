import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import type { SwingSummary } from '@/logic/models/swing';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { LIVE_WINDOW_S, LiveSpeedChart } from './LiveSpeedChart';
import { RecentSwingBars } from './RecentSwingBars';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { TextColumn } from '../ui/TextColumn';

/** The live chart beside the bars of the last `swings`. */
export function ActivityCard({ swings }: { swings: readonly SwingSummary[] }): ReactNode {
  const { translate } = useLocalization();
  const isCompact = useIsCompactScreen();

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <ChartColumn title={translate('measure.liveWindow', { seconds: LIVE_WINDOW_S })}>
        <LiveSpeedChart />
      </ChartColumn>
      <ChartColumn title={translate('measure.recentSwings')}>
        <RecentSwingBars swings={swings} />
      </ChartColumn>
    </Card>
  );
}

function ChartColumn({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <TextColumn>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
      <View style={styles.plot}>{children}</View>
    </TextColumn>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    columnGap: SPACING.xl,
  },
  compactCard: { paddingVertical: TIGHT_SPACING.sm },
  plot: { flexGrow: 1, minHeight: SPACING.xxl, marginTop: SPACING.xs },
});
