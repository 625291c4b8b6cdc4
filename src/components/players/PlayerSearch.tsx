import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import type { Player } from '@/logic/models/player';
import { isSearchMatch } from '@/logic/players/playerNames';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { TextField } from '../ui/inputs/TextField';

const MIN_SEARCHABLE_PLAYER_COUNT = 9;

interface PlayerSearch {
  /** False for a list that is short enough to read. Every player then matches. */
  isSearchable: boolean;
  query: string;
  setQuery: (query: string) => void;
  matches: readonly Player[];
}

export function usePlayerSearch(players: readonly Player[]): PlayerSearch {
  const getDisplayName = useDisplayName();
  const [query, setQuery] = useState('');
  const isSearchable = players.length >= MIN_SEARCHABLE_PLAYER_COUNT;
  const matches = isSearchable
    ? players.filter((player) => isSearchMatch(getDisplayName(player), query))
    : players;
  return { isSearchable, query, setQuery, matches };
}

export function PlayerSearchField({ search }: { search: PlayerSearch }): ReactNode {
  const { translate } = useLocalization();
  if (!search.isSearchable) return null;

  return (
    <TextField
      accessibilityLabel={translate('player.search')}
      placeholder={translate('player.search')}
      value={search.query}
      onChangeText={search.setQuery}
      autoComplete="off"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
    />
  );
}

export function NoMatchMessage(): ReactNode {
  const { translate } = useLocalization();

  return (
    <AppText color="textSecondary" align="center" style={styles.noMatch}>
      {translate('player.noMatch')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingVertical: SPACING.xl },
});
