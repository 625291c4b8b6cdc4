import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore } from '@/hooks/useStores';
import { getPlayer } from '@/logic/models/player';
import type { AvatarSize } from '@/theme/avatarSizes';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { PlayerAvatar } from '../../players/PlayerAvatar';
import { PlayerName } from '../../players/PlayerName';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ParticleBurst } from '../../ui/ParticleBurst';

/** These fit on a third of the narrowest phone. More tied players are counted, not named. */
const MAX_NAMED_PLAYER_COUNT = 3;

const BURST_RADIUS = 68;

/** Lets the screen's transition finish first. */
const BURST_DELAY_MS = 400;

function getAvatarSize(playerCount: number, isFirst: boolean): AvatarSize {
  if (playerCount === 1) return isFirst ? 'xl' : 'lg';
  return isFirst ? 'lg' : 'sm';
}

interface PodiumPlayersProps {
  playerIds: readonly string[];
  isFirst: boolean;
  isCelebrating: boolean;
}

/** The avatars and names on one step of the podium. */
export function PodiumPlayers({
  playerIds,
  isFirst,
  isCelebrating,
}: PodiumPlayersProps): ReactNode {
  const { translate } = useLocalization();
  const roster = usePlayerStore((state) => state.players);
  const players = playerIds.slice(0, MAX_NAMED_PLAYER_COUNT).map((id) => getPlayer(roster, id));

  return (
    <View style={styles.players}>
      {isFirst && <Icon glyph={Crown} color="accentText" />}
      <View style={styles.avatars}>
        {players.map((player) => (
          <View key={player.id} style={styles.avatar}>
            <PlayerAvatar player={player} size={getAvatarSize(players.length, isFirst)} />
          </View>
        ))}
        {isFirst && isCelebrating && (
          <ParticleBurst radius={BURST_RADIUS} delayMs={BURST_DELAY_MS} />
        )}
      </View>
      <View style={styles.names}>
        {playerIds.length > MAX_NAMED_PLAYER_COUNT ? (
          <AppText variant="captionStrong" align="center">
            {translate('ranking.playerCount', { count: playerIds.length })}
          </AppText>
        ) : (
          players.map((player) => (
            <PlayerName
              key={player.id}
              player={player}
              variant="captionStrong"
              align="center"
              numberOfLines={players.length === 1 ? 2 : 1}
            />
          ))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  players: { alignItems: 'center', gap: SPACING.xs },
  avatars: { flexDirection: 'row' },
  avatar: { marginHorizontal: -TIGHT_SPACING.xs },
  names: { alignSelf: 'stretch' },
});
