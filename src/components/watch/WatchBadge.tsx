import Watch from 'lucide-react-native/icons/watch';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useWatchStore } from '@/hooks/useStores';
import { RADIUS, SPACING } from '@/theme/metrics';

import { LINK_STATUS_COLORS } from './linkStatusColors';
import { WatchStatusSheet } from './WatchStatusSheet';
import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

/** Shows the link status, and opens the status sheet. */
export function WatchBadge(): ReactNode {
  const { translate } = useLocalization();
  const { surface } = useSurfaceStyles();
  const status = useWatchStore((state) => state.status);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const statusText = translate(`watch.status.${status}`);
  const color = LINK_STATUS_COLORS[status];

  return (
    <>
      <Touchable
        accessibilityLabel={translate('watch.statusLabel', { status: statusText })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.target}
      >
        <Row gap="xs" style={[surface, styles.pill]}>
          <Icon glyph={Watch} size="md" color={color} />
          <AppText variant="captionStrong" color={color} style={layoutStyles.shrink}>
            {statusText}
          </AppText>
        </Row>
      </Touchable>
      <WatchStatusSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center' },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.full },
});
