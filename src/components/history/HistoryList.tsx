import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwingSummary } from '@/logic/models/swing';
import { buildHistoryItems, groupHistoryDays, type HistoryItem } from '@/logic/stats/historyItems';
import { SPACING } from '@/theme/metrics';

import { DayHeader } from './DayHeader';
import { DeletableSwingRow } from './DeletableSwingRow';
import { SessionHeader } from './SessionHeader';
import type { SessionExpansion } from './useSessionExpansion';
import { PastContestsLink } from '../contest/PastContestsLink';
import { ToastSpacer } from '../toasts/ToastSpacer';
import { CardSegment } from '../ui/cards/CardSegment';

interface HistoryListProps {
  swings: readonly SwingSummary[];
  hasAllSports: boolean;
  expansion: SessionExpansion;
}

export function HistoryList({ swings, hasAllSports, expansion }: HistoryListProps): ReactNode {
  const { isExpandedBySessionId, setSessionExpanded } = expansion;
  const days = useMemo(() => groupHistoryDays(swings), [swings]);
  const items = useMemo(
    () => buildHistoryItems(days, isExpandedBySessionId),
    [days, isExpandedBySessionId],
  );

  function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
    switch (item.kind) {
      case 'day':
        return <DayHeader day={item.day} isSportNamed={hasAllSports} />;
      case 'session':
        return (
          <View style={!item.isExpanded && styles.cardGap}>
            <CardSegment isFirst isLast={!item.isExpanded}>
              <SessionHeader
                swings={item.swings}
                isExpanded={item.isExpanded}
                onExpandedChange={setSessionExpanded}
              />
            </CardSegment>
          </View>
        );
      case 'swing':
        return (
          <View style={item.isLastInSession && styles.cardGap}>
            <CardSegment isLast={item.isLastInSession}>
              <DeletableSwingRow swing={item.swing} barRatio={item.barRatio} />
            </CardSegment>
          </View>
        );
    }
  }

  return (
    <FlashList
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      // By default the list anchors its first visible row, which hides new swings above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={PastContestsLink}
      ListFooterComponent={ToastSpacer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  cardGap: { marginBottom: SPACING.md },
});
