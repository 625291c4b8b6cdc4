import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwingSummary } from '@/logic/models/swing';
import { buildHistoryItems, type HistoryItem } from '@/logic/stats/historyItems';
import { SPACING } from '@/theme/metrics';

import { DeletableSwingRow } from './DeletableSwingRow';
import { DayHeader, SessionHeader } from './HistoryHeaders';
import { StorageNotice } from '../storage/StorageNotice';
import { CardSegment } from '../ui/cards/CardSegment';

function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
  switch (item.kind) {
    case 'day':
      return <DayHeader swings={item.swings} />;
    case 'session':
      return (
        <CardSegment isFirst>
          <SessionHeader swings={item.swings} />
        </CardSegment>
      );
    case 'swing':
      return (
        <View style={item.isLastInSession && styles.cardGap}>
          <CardSegment isLast={item.isLastInSession}>
            <DeletableSwingRow swing={item.swing} />
          </CardSegment>
        </View>
      );
  }
}

export function HistoryList({ swings }: { swings: readonly SwingSummary[] }): ReactNode {
  const items = useMemo(() => buildHistoryItems(swings), [swings]);

  return (
    <FlashList
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      // By default the list anchors its first visible row, which hides new swings above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<StorageNotice style={styles.cardGap} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  cardGap: { marginBottom: SPACING.md },
});
