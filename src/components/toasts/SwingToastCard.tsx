import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useOwnerName } from '@/hooks/useDisplayName';
import { useFastestOtherKmh } from '@/hooks/useFastestOtherKmh';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { usePlayerId } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useMeasurementStore, useSwingStore, useWatchStore } from '@/hooks/useStores';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Player } from '@/logic/models/player';
import type { SwingToast } from '@/store/toasts/toastStore';
import { SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';

import { ToastSurface } from './ToastSurface';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerName } from '../players/PlayerName';
import { openSwing } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { Chevron } from '../ui/Chevron';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { RecordBadge } from '../ui/stats/RecordBadge';
import { Touchable } from '../ui/Touchable';
import { LINK_STATUS_COLORS } from '../watch/linkStatusColors';

/** If `swingId` is a record, returns its player's best speed in that sport without it. */
function usePreviousRecordKmh(swingId: string): number | undefined {
  const selectedSportId = useSelectedSport();
  const record = useSwingStore(({ records }) => records.find(({ id }) => id === swingId));
  const sportId = record?.sportId ?? selectedSportId;
  const fastestOtherKmh = useFastestOtherKmh(swingId, sportId, record?.playerId);
  return record && fastestOtherKmh;
}

/** A swing from the watch can arrive after another player has been selected. */
function useSwingOwner(swingId: string): Player {
  const ownerId = useSwingStore(
    ({ summaries }) => summaries.findLast(({ id }) => id === swingId)?.playerId,
  );
  return usePlayer(usePlayerId(ownerId));
}

export function SwingToastCard({ toast }: { toast: SwingToast }): ReactNode {
  const { translate, formatSpeed, formatSpeedDifference } = useLocalization();
  const isCompact = useIsCompactScreen();
  const isWatchSource = useMeasurementStore((state) => state.source === 'watch');
  const watchStatus = useWatchStore((state) => state.status);
  const isRecord = useIsRecord(toast.swingId);
  const previousRecordKmh = usePreviousRecordKmh(toast.swingId);
  const owner = useSwingOwner(toast.swingId);
  const ownerName = useOwnerName(owner.id);
  const speed = formatSpeed(toast.maxSpeedKmh);
  const margin =
    previousRecordKmh === undefined
      ? undefined
      : formatSpeedDifference(toast.maxSpeedKmh, previousRecordKmh);
  const label = joinSpokenDetails(
    speed.text,
    isRecord && translate('measure.newRecord'),
    margin?.text,
    ownerName,
  );
  const caption =
    ownerName !== undefined && !isWatchSource ? (
      <PlayerName player={owner} />
    ) : (
      <AppText variant="label" color="textSecondary" style={layoutStyles.shrink}>
        {translate(isWatchSource ? `watch.status.${watchStatus}` : 'swing.maxSpeed')}
      </AppText>
    );

  return (
    <ToastSurface announcement={label} borderColor={isRecord ? 'accent' : 'accentMuted'}>
      <Touchable
        accessibilityLabel={label}
        accessibilityHint={translate('measure.openSwing')}
        onPress={() => openSwing(toast.swingId)}
        style={styles.content}
      >
        <Row style={layoutStyles.fill}>
          {/* The toast covers the header, which shows the player and the link status. */}
          {ownerName !== undefined && <PlayerAvatar player={owner} size="xs" />}
          {isWatchSource && (
            <Icon glyph={Watch} size="md" color={LINK_STATUS_COLORS[watchStatus]} />
          )}
          {isRecord ? (
            <Animated.View
              entering={ZoomIn.duration(TRANSITION_DURATION_MS)}
              style={layoutStyles.shrink}
            >
              <RecordBadge label={translate('measure.newRecord')} />
            </Animated.View>
          ) : (
            caption
          )}
          {isRecord && margin && (
            <AppText variant="captionStrong" color="success">
              {margin.value}
            </AppText>
          )}
        </Row>
        <QuantityText quantity={speed} variant={isCompact ? 'valueSmall' : 'value'} />
        <Chevron />
      </Touchable>
    </ToastSurface>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
