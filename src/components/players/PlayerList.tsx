import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import type { Player } from '@/logic/models/player';
import { isSearchMatch } from '@/logic/players/playerNames';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { ScrollingCardList } from '../ui/cards/ScrollingCardList';
import { TextField } from '../ui/inputs/TextField';

const MIN_SEARCHABLE_PLAYER_COUNT = 9;

interface PlayerListProps {
  players: readonly Player[];
  /** Returns an element with a key. */
  renderRow: (player: Player) => ReactElement;
  /** As a fraction of the screen's height. */
  maxHeightRatio?: number;
}

/** A scrolling card of players. A long one has a search field. */
export function PlayerList({
  players,
  renderRow,
  maxHeightRatio = 0.5,
}: PlayerListProps): ReactNode {
  const { translate } = useLocalization();
  const getDisplayName = useDisplayName();
  const [query, setQuery] = useState('');
  const isSearchable = players.length >= MIN_SEARCHABLE_PLAYER_COUNT;
  const matches = isSearchable
    ? players.filter((player) => isSearchMatch(getDisplayName(player), query))
    : players;

  return (
    <>
      {isSearchable && (
        <TextField
          accessibilityLabel={translate('player.search')}
          placeholder={translate('player.search')}
          value={query}
          onChangeText={setQuery}
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      )}
      {matches.length > 0 ? (
        <ScrollingCardList maxHeightRatio={maxHeightRatio}>
          {matches.map(renderRow)}
        </ScrollingCardList>
      ) : (
        <AppText color="textSecondary" align="center" style={styles.noMatch}>
          {translate('player.noMatch')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingVertical: SPACING.xl },
});
