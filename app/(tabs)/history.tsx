import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PastContestsLink } from '@/components/contest/PastContestsLink';
import { HistoryList } from '@/components/history/HistoryList';
import {
  useSessionExpansion,
  type SessionExpansion,
} from '@/components/history/useSessionExpansion';
import { PlayerSwitcher } from '@/components/players/PlayerSwitcher';
import { openMeasure } from '@/components/shell/navigation';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { SportFilter } from '@/components/ui/inputs/SportFilter';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenHeader } from '@/components/ui/screen/ScreenHeader';
import { SPORT_GLYPHS } from '@/components/ui/sportGlyphs';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerId } from '@/hooks/useSelectedPlayer';
import { useSportOptions } from '@/hooks/useSportOptions';
import { useSportSwings } from '@/hooks/useSportSwings';
import type { SportId } from '@/logic/models/sport';
import { SPACING } from '@/theme/metrics';

export default function HistoryScreen(): ReactNode {
  const { translate } = useLocalization();
  const playerId = usePlayerId();
  const hasSwings = useSportSwings(null).length > 0;
  // Kept here, because a change of filter and the empty state unmount the list.
  const expansion = useSessionExpansion();

  return (
    <Screen>
      <ScreenHeader
        title={translate('tabs.history')}
        accessory={<PlayerSwitcher variant="pill" />}
      />
      <HistoryLoadGate>
        <StorageNotice style={styles.notice} />
        {hasSwings ? (
          <FilteredHistory key={playerId} expansion={expansion} />
        ) : (
          <>
            <View style={styles.notice}>
              <PastContestsLink />
            </View>
            <EmptyState
              title={translate('history.empty')}
              action={{ label: translate('common.goToMeasure'), onPress: openMeasure }}
            />
          </>
        )}
      </HistoryLoadGate>
    </Screen>
  );
}

function FilteredHistory({ expansion }: { expansion: SessionExpansion }): ReactNode {
  const { translate } = useLocalization();
  const [sportId, setSportId] = useState<SportId | null>(null);
  const sportOptions = useSportOptions();
  const swings = useSportSwings(sportId);

  return (
    <>
      <View style={styles.filter}>
        <SportFilter
          options={[{ value: null, label: translate('history.allSports') }, ...sportOptions]}
          selectedValue={sportId}
          onSelect={setSportId}
        />
      </View>
      {sportId !== null && swings.length === 0 ? (
        <EmptyState
          glyph={SPORT_GLYPHS[sportId]}
          title={translate('history.emptyFilter')}
          action={{ label: translate('history.showAll'), onPress: () => setSportId(null) }}
        />
      ) : (
        <HistoryList
          key={sportId}
          swings={swings}
          hasAllSports={sportId === null}
          expansion={expansion}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
