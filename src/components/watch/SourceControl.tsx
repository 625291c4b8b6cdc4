import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { LINK_STATUS_COLORS } from './linkStatusColors';
import { WatchStatusSheet } from './WatchStatusSheet';
import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { useSheet } from '../ui/screen/useSheet';
import { Touchable } from '../ui/Touchable';

/**
 * Selects the device that measures, and shows the watch's link status. A watch that is already
 * selected, or not paired, opens the status sheet instead.
 */
export function SourceControl(): ReactNode {
  const { surface } = useSurfaceStyles();
  const styles = useStyles();
  const { translate } = useLocalization();
  const source = useMeasurementStore((state) => state.source);
  const selectSource = useMeasurementStore((state) => state.selectSource);
  const status = useWatchStore((state) => state.status);
  const { sheetProps, openSheet } = useSheet();

  const isWatchSelectable = source === 'phone' && status !== 'notPaired';
  const statusText = translate(`watch.status.${status}`);
  const statusColor = LINK_STATUS_COLORS[status];
  const thumb = <View style={[surface, styles.thumb]} />;

  return (
    <>
      <View role="radiogroup" accessibilityLabel={translate('watch.source')} style={styles.control}>
        <View style={[surface, layoutStyles.overlay, styles.track]} />
        <Touchable
          role="radio"
          aria-checked={source === 'phone'}
          accessibilityLabel={translate('sources.phone')}
          onPress={() => selectSource('phone')}
          style={layoutStyles.centered}
        >
          {source === 'phone' && thumb}
          <Icon
            glyph={Smartphone}
            size="md"
            color={source === 'phone' ? 'accentText' : 'textSecondary'}
          />
        </Touchable>
        <Touchable
          role="radio"
          aria-checked={source === 'watch'}
          accessibilityLabel={translate('watch.statusLabel', { status: statusText })}
          accessibilityHint={isWatchSelectable ? undefined : translate('watch.openStatus')}
          onPress={() => (isWatchSelectable ? selectSource('watch') : openSheet())}
          style={styles.watchOption}
        >
          {source === 'watch' && thumb}
          <Icon
            glyph={Watch}
            size="md"
            color={source === 'watch' ? 'accentText' : 'textSecondary'}
          />
          <AppText variant="captionStrong" color={statusColor} style={layoutStyles.shrink}>
            {statusText}
          </AppText>
        </Touchable>
      </View>
      <WatchStatusSheet {...sheetProps} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: { flexDirection: 'row', flexShrink: 1 },
  track: { borderRadius: RADIUS.full },
  watchOption: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.lg,
  },
  thumb: {
    position: 'absolute',
    inset: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised,
  },
}));
