import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useToastStore } from '@/hooks/useStores';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { SwingToast } from '@/store/toasts/toastStore';
import { SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';

import { ToastSurface } from './ToastSurface';
import { openSwing } from '../shell/navigation';
import { Chevron } from '../ui/Chevron';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { RecordBadge } from '../ui/stats/RecordBadge';
import { Touchable } from '../ui/Touchable';

export function SwingToastCard({ toast }: { toast: SwingToast }): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const dismissToast = useToastStore((state) => state.dismissToast);
  const isRecord = useIsRecord(toast.swingId);
  const speed = formatSpeed(toast.maxSpeedKmh);
  const label = joinSpokenDetails(speed.text, isRecord && translate('measure.newRecord'));

  function handlePress(): void {
    dismissToast(toast.key);
    openSwing(toast.swingId);
  }

  return (
    <ToastSurface announcement={label} borderColor={isRecord ? 'accent' : 'accentMuted'}>
      <Touchable
        accessibilityLabel={label}
        accessibilityHint={translate('measure.openSwing')}
        onPress={handlePress}
        style={styles.content}
      >
        <Row isJustified style={layoutStyles.fill}>
          <QuantityText quantity={speed} />
          {isRecord && (
            <Animated.View entering={ZoomIn.duration(TRANSITION_DURATION_MS)}>
              <RecordBadge label={translate('measure.newRecord')} />
            </Animated.View>
          )}
        </Row>
        <Chevron />
      </Touchable>
    </ToastSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
