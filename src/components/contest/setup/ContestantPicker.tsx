import union from 'lodash/union';
import xor from 'lodash/xor';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore } from '@/hooks/useStores';
import { MAX_CONTESTANT_COUNT, MIN_CONTESTANT_COUNT } from '@/logic/models/contest';
import type { Player } from '@/logic/models/player';
import { isUnnamedFirstPlayer } from '@/logic/players/playerNames';
import { SPACING } from '@/theme/metrics';

import { AddContestantTile, ContestantTile } from './ContestantTile';
import { AddPlayersSheet } from '../../players/AddPlayersSheet';
import { openPlayerEditor } from '../../players/navigation';
import { NoMatchMessage, PlayerSearchField, usePlayerSearch } from '../../players/PlayerSearch';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/cards/Banner';
import { LiveText } from '../../ui/LiveText';
import { Row } from '../../ui/Row';
import { useSheet } from '../../ui/screen/useSheet';
import { TextButton } from '../../ui/TextButton';

interface ContestantPickerProps {
  /** In the order of their turns. */
  playerIds: readonly string[];
  onChange: (playerIds: string[]) => void;
}

export function ContestantPicker({ playerIds, onChange }: ContestantPickerProps): ReactNode {
  const { translate } = useLocalization();
  const players = usePlayerStore((state) => state.players);
  const search = usePlayerSearch(players);
  const addSheet = useSheet();
  const [firstPlayer] = players;
  const isFull = playerIds.length === MAX_CONTESTANT_COUNT;

  function selectPlayers(addedPlayers: readonly Player[]): void {
    const addedIds = addedPlayers.map(({ id }) => id);
    onChange(union(playerIds, addedIds).slice(0, MAX_CONTESTANT_COUNT));
  }

  return (
    <View style={styles.picker}>
      <Row isJustified>
        <LiveText role="heading" variant="sectionTitle">
          {translate('ranking.playerCount', { count: playerIds.length })}
        </LiveText>
        {isFull || playerIds.length === players.length ? (
          <TextButton label={translate('contest.setup.clear')} onPress={() => onChange([])} />
        ) : (
          <TextButton
            label={translate('contest.setup.everyone')}
            onPress={() => selectPlayers(players)}
          />
        )}
      </Row>
      {(isFull || playerIds.length < MIN_CONTESTANT_COUNT) && (
        <AppText variant="caption" color="textSecondary">
          {translate('contest.setup.limits', {
            min: MIN_CONTESTANT_COUNT,
            max: MAX_CONTESTANT_COUNT,
          })}
        </AppText>
      )}
      <PlayerSearchField search={search} />
      <View style={styles.grid}>
        <AddContestantTile onPress={addSheet.openSheet} />
        {search.matches.map((player) => (
          <ContestantTile
            key={player.id}
            player={player}
            turnIndex={playerIds.indexOf(player.id)}
            isDisabled={isFull && !playerIds.includes(player.id)}
            onPress={() => onChange(xor(playerIds, [player.id]))}
          />
        ))}
      </View>
      {search.matches.length === 0 && <NoMatchMessage />}
      {isUnnamedFirstPlayer(firstPlayer) && playerIds.includes(firstPlayer.id) && (
        <Banner
          glyph={UserRound}
          message={translate('contest.setup.nameHint')}
          action={{
            label: translate('contest.setup.addOwnName'),
            onPress: () => openPlayerEditor(firstPlayer.id),
          }}
        />
      )}
      <AddPlayersSheet onAdded={selectPlayers} {...addSheet.sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
});
