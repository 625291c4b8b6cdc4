import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import Podium from 'lucide-react-native/icons/podium';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { openContestSetup } from '@/components/contest/navigation';
import { PastContestsLink } from '@/components/contest/PastContestsLink';
import { AddPlayersSheet } from '@/components/players/AddPlayersSheet';
import { openReports } from '@/components/ranking/navigation';
import { PlayerLinksSheet } from '@/components/ranking/PlayerLinksSheet';
import { RankingList } from '@/components/ranking/RankingList';
import { RankingShareButton } from '@/components/ranking/RankingShareButton';
import { usePlayerRanking } from '@/components/ranking/usePlayerRanking';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { Button } from '@/components/ui/Button';
import { RangeControl, useRangeFormatter } from '@/components/ui/inputs/RangeControl';
import { SportFilter } from '@/components/ui/inputs/SportFilter';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { HeaderAction } from '@/components/ui/screen/HeaderAction';
import { AndroidKeyboardInset, Screen, ScreenFooter } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useSheet } from '@/components/ui/screen/useSheet';
import { useTodayIndex } from '@/hooks/useClock';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportOptions } from '@/hooks/useSportOptions';
import { usePlayerStore } from '@/hooks/useStores';
import { FIRST_PLAYER_ID } from '@/logic/models/player';
import type { ProgressRange } from '@/logic/stats/progress';
import { getDayStart } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

export default function PlayersScreen(): ReactNode {
  const { translate } = useLocalization();
  const formatRange = useRangeFormatter();
  const sportOptions = useSportOptions();
  const isCompact = useIsCompactScreen();
  const todayIndex = useTodayIndex();
  const playerCount = usePlayerStore((state) => state.players.length);
  const [sportId, setSportId] = useState(useSelectedSport());
  const [range, setRange] = useState<ProgressRange>('month');
  const [pressedPlayerId, setPressedPlayerId] = useState(FIRST_PLAYER_ID);
  const selection = { sportId, range };
  const ranking = usePlayerRanking(selection);
  const linksSheet = useSheet();
  const addSheet = useSheet();

  function openPlayerLinks(playerId: string): void {
    Keyboard.dismiss();
    setPressedPlayerId(playerId);
    linksSheet.openSheet();
  }

  return (
    <Screen>
      <BackHeader
        title={translate('ranking.title')}
        subtitle={translate('ranking.rosterSize', { count: playerCount })}
        accessory={
          ranking.scores.length > 0 && (
            <>
              <HeaderAction
                glyph={FileChartLine}
                accessibilityLabel={translate('report.titleMany')}
                onPress={() => openReports(selection)}
              />
              <RankingShareButton
                sportId={sportId}
                title={translate(`sports.${sportId}`)}
                subtitle={formatRange(range)}
                date={getDayStart(todayIndex)}
                scores={ranking.scores}
                unrankedPlayerIds={ranking.unrankedPlayerIds}
              />
            </>
          )
        }
      />
      <HistoryLoadGate>
        <View style={styles.filter}>
          <SportFilter options={sportOptions} selectedValue={sportId} onSelect={setSportId} />
        </View>
        <AndroidKeyboardInset>
          <RankingList
            ranking={ranking}
            header={
              <>
                <StorageNotice />
                <RangeControl range={range} onSelect={setRange} />
                <PastContestsLink />
              </>
            }
            onPlayerPress={openPlayerLinks}
          />
        </AndroidKeyboardInset>
        <ScreenFooter>
          <Row>
            <Button
              variant={playerCount === 1 ? 'primary' : 'secondary'}
              glyph={isCompact ? undefined : UserRoundPlus}
              label={translate('player.add.title')}
              onPress={addSheet.openSheet}
              style={layoutStyles.fill}
            />
            <Button
              variant={playerCount === 1 ? 'secondary' : 'primary'}
              glyph={isCompact ? undefined : Podium}
              label={translate('contest.new')}
              onPress={openContestSetup}
              style={layoutStyles.fill}
            />
          </Row>
        </ScreenFooter>
      </HistoryLoadGate>
      <PlayerLinksSheet
        playerId={pressedPlayerId}
        selection={selection}
        hasReport={!ranking.unrankedPlayerIds.includes(pressedPlayerId)}
        closeSheet={linksSheet.closeSheet}
        {...linksSheet.sheetProps}
      />
      <AddPlayersSheet {...addSheet.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
