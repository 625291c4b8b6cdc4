import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SpeedDigits } from '@/components/measure/SpeedDigits';
import { AppText } from '@/components/ui/AppText';
import { useLocalization } from '@/hooks/useLocalization';
import { useStrokeSpeedKmh } from '@/hooks/useStrokeSpeedKmh';
import type { Translate } from '@/i18n/translator';
import { SPACING } from '@/theme/metrics';

import type { FaceState } from '../faceStore';
import type { ControllerProps } from '../watchController';

/** Fits a three-digit speed and its fraction on the watch. */
const READING_SCALE = 0.9;

/** Returns the most urgent fact about the session, or null if there is none. */
function getStatusText(state: FaceState, translate: Translate): string | null {
  const { session, isLastStrokeRejected, isPhoneConnected, queuedSwingCount } = state;
  if (isLastStrokeRejected) return translate('watch.face.notCounted');
  if (session?.state === 'interrupted') return translate('measure.status.interrupted');
  if ((!isPhoneConnected || state.isDeliveryStalled) && queuedSwingCount > 0) {
    return translate('watch.face.queuedSwings', { count: queuedSwingCount });
  }
  if (session !== null && session.swingCount > 0) {
    return translate('common.swingCount', { count: session.swingCount });
  }
  return session?.state === 'measuring' ? translate('measure.status.measuring') : null;
}

/** The live speed of a stroke, or else the last swing's max speed, above the session's status. */
export function SpeedReading({ controller }: ControllerProps): ReactNode {
  const { faceStore, liveSpeedStore } = controller;
  const { translate, unit } = useLocalization();
  const statusText = useStore(faceStore, (state) => getStatusText(state, translate));
  const lastSwing = useStore(faceStore, (state) => state.lastSwing);
  const strokeSpeedKmh = useStrokeSpeedKmh({ liveSpeedStore, lastSwingId: lastSwing?.id });

  return (
    <View accessible style={styles.reading}>
      <View style={styles.speed}>
        <SpeedDigits
          speedKmh={strokeSpeedKmh ?? lastSwing?.maxSpeedKmh ?? null}
          color="accentText"
          scale={READING_SCALE}
        />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {translate(`units.${unit}`)}
      </AppText>
      <AppText variant="captionStrong" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {statusText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flex: 1, paddingHorizontal: SPACING.sm, pointerEvents: 'box-only' },
  // Digits fill only the middle of their line box.
  speed: { marginVertical: -SPACING.sm },
});
