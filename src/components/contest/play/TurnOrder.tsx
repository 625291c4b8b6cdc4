import uniq from 'lodash/uniq';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useContestStore, usePlayerStore } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { getPlayer } from '@/logic/models/player';
import { AVATAR_SIZES } from '@/theme/avatarSizes';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import type { ActiveContestProps } from './activeContestProps';
import { NextPlayerOptions } from './NextPlayerOptions';
import { AddPlayersSheet } from '../../players/AddPlayersSheet';
import { PlayerAvatar } from '../../players/PlayerAvatar';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layoutStyles';
import { Sheet } from '../../ui/screen/Sheet';
import { useSheet } from '../../ui/screen/useSheet';
import { Touchable } from '../../ui/Touchable';

/** With the count of the others and the add icon, these fit the narrowest phone. */
const MAX_AVATAR_COUNT = 6;

/** The players in the order of their next turns. It opens the sheet that changes that order. */
export function TurnOrder({ contest, swings }: ActiveContestProps): ReactNode {
  const styles = useStyles();
  const { translate } = useLocalization();
  const players = usePlayerStore((state) => state.players);
  const addContestants = useContestStore((state) => state.addContestants);
  const orderSheet = useSheet();
  const addSheet = useSheet();
  const playerIds = uniq(contest.pendingTurns.map(({ playerId }) => playerId));
  const hiddenCount = playerIds.length - MAX_AVATAR_COUNT;

  return (
    <>
      <Touchable
        accessibilityLabel={translate('contest.order.open')}
        onPress={orderSheet.openSheet}
        style={[layoutStyles.centered, styles.strip]}
      >
        {playerIds.slice(0, MAX_AVATAR_COUNT).map((playerId, index) => (
          <View key={playerId} style={index > 0 && styles.waiting}>
            <PlayerAvatar player={getPlayer(players, playerId)} size="sm" />
          </View>
        ))}
        {hiddenCount > 0 && (
          <AppText
            aria-hidden
            variant="captionStrong"
            color="textSecondary"
            allowFontScaling={false}
          >
            {translate('contest.morePlayers', { number: hiddenCount })}
          </AppText>
        )}
        <View style={[layoutStyles.centered, styles.addGlyph]}>
          <Icon glyph={UserRoundPlus} size="sm" color="accentText" />
        </View>
      </Touchable>
      <Sheet title={translate('contest.order.title')} {...orderSheet.sheetProps}>
        <NextPlayerOptions
          contest={contest}
          swings={swings}
          closeSheet={orderSheet.closeSheet}
          openAddSheet={addSheet.openSheet}
        />
      </Sheet>
      <AddPlayersSheet
        onAdded={(addedPlayers) => addContestants(addedPlayers.map(({ id }) => id))}
        {...addSheet.sheetProps}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', gap: SPACING.sm },
  waiting: { opacity: 0.45 },
  addGlyph: {
    width: AVATAR_SIZES.sm.diameter,
    height: AVATAR_SIZES.sm.diameter,
    borderColor: colors.accentText,
    borderRadius: RADIUS.full,
    borderStyle: 'dashed',
    borderWidth: BORDER_WIDTH,
  },
}));
