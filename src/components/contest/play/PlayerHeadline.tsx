import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { usePlayerColors } from '@/hooks/usePlayerColors';
import { estimateNameWidth } from '@/i18n/userTextScript';
import type { Player } from '@/logic/models/player';
import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { PlayerAvatar } from '../../players/PlayerAvatar';
import { PlayerName } from '../../players/PlayerName';
import { AppText } from '../../ui/AppText';
import { layoutStyles } from '../../ui/layoutStyles';

/** The widest names, in Latin letters, that fit one line of the narrowest phone. */
const MAX_HERO_TITLE_WIDTH = 10;
const MAX_SCREEN_TITLE_WIDTH = 16;

/** Each ring of the halo, as a fraction of its width. The translucent rings add up inwards. */
const HALO_INSET_RATIOS = [0, 0.5];

function getNameVariant(name: string): TextVariant {
  const width = estimateNameWidth(name);
  if (width <= MAX_HERO_TITLE_WIDTH) return 'heroTitle';
  return width <= MAX_SCREEN_TITLE_WIDTH ? 'screenTitle' : 'headerTitle';
}

interface PlayerHeadlineProps {
  player: Player;
  /** Above the name. */
  label: string;
  /** Under the name. */
  details: string;
}

/** A player's avatar and name, large enough to read from across a room. */
export function PlayerHeadline({ player, label, details }: PlayerHeadlineProps): ReactNode {
  const isCompact = useIsCompactScreen();
  const { foreground } = usePlayerColors(player.color);
  const getDisplayName = useDisplayName();
  const haloWidth = isCompact ? SPACING.xl : SPACING.xxl;

  return (
    <View style={[layoutStyles.centered, styles.headline]}>
      <Animated.View
        key={player.id}
        entering={ZoomIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.halo, { padding: haloWidth }]}
      >
        {HALO_INSET_RATIOS.map((ratio) => (
          <View
            key={ratio}
            style={[styles.ring, { inset: haloWidth * ratio, backgroundColor: foreground }]}
          />
        ))}
        <PlayerAvatar player={player} size={isCompact ? 'xl' : 'hero'} />
      </Animated.View>
      <AppText variant="label" color="textSecondary" align="center">
        {label}
      </AppText>
      <PlayerName
        role="heading"
        player={player}
        variant={getNameVariant(getDisplayName(player))}
        align="center"
        numberOfLines={3}
        style={styles.name}
      />
      <AppText color="textSecondary" align="center">
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1 },
  halo: { marginBottom: SPACING.md },
  ring: { position: 'absolute', borderRadius: RADIUS.full, opacity: 0.08 },
  name: { alignSelf: 'stretch', flexShrink: 0 },
});
