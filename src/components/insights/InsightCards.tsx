import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { describeInsight } from './describeInsight';
import { useInsights } from './useInsights';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { GlyphTile } from '../ui/GlyphTile';

/** Renders nothing if no difference in the session is beyond its noise. */
export function InsightCards({ stats }: { stats: SessionStats }): ReactNode {
  const localization = useLocalization();

  return useInsights(stats).map((insight) => {
    const { glyph, title, finding, tip } = describeInsight(insight, localization);
    return (
      <Card key={insight.kind} accessible testID="insight" style={styles.card}>
        <GlyphTile glyph={glyph} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {finding}
          </AppText>
          <AppText variant="caption">{tip}</AppText>
        </View>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: TIGHT_SPACING.xs },
});
