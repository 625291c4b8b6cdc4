import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayerStore } from '@/hooks/useStores';
import type { PlayerRanking } from '@/logic/stats/playerScores';
import type { RankedScore } from '@/logic/stats/ranking';
import { SPACING } from '@/theme/metrics';

import { RankingHeadline } from './RankingHeadline';
import { RankingRow } from './RankingRow';
import { NoMatchMessage, PlayerSearchField, usePlayerSearch } from '../players/PlayerSearch';
import { ToastSpacer } from '../toasts/ToastSpacer';
import { CardSegment } from '../ui/cards/CardSegment';

interface RankingItem {
  playerId: string;
  score?: RankedScore;
}

interface RankingListProps {
  ranking: PlayerRanking;
  /** Scrolls with the list, above its search field. */
  header: ReactNode;
  onPlayerPress: (playerId: string) => void;
}

/** A virtualised, searchable list of the ranked players and then the unranked ones. */
export function RankingList({ ranking, header, onPlayerPress }: RankingListProps): ReactNode {
  const players = usePlayerStore((state) => state.players);
  const search = usePlayerSearch(players);
  const matchingIds = new Set(search.matches.map(({ id }) => id));
  const items: RankingItem[] = [
    ...ranking.scores.map((score) => ({ playerId: score.playerId, score })),
    ...ranking.unrankedPlayerIds.map((playerId) => ({ playerId })),
  ].filter(({ playerId }) => matchingIds.has(playerId));

  return (
    <FlashList
      testID="ranking-list"
      data={items}
      keyExtractor={(item) => item.playerId}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <RankingRow {...item} onPress={() => onPlayerPress(item.playerId)} />
        </CardSegment>
      )}
      // By default the list follows its first visible row to that player's next rank.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <PlayerSearchField search={search} />
          {search.query === '' && <RankingHeadline ranking={ranking} />}
        </View>
      }
      ListEmptyComponent={NoMatchMessage}
      ListFooterComponent={ToastSpacer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
