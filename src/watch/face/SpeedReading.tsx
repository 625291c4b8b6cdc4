import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useLocalization } from '@/hooks/useLocalization';
import type { Translate } from '@/i18n/translator';
import { selectStrokeSpeedKmh } from '@/store/liveSpeed/liveSpeedStore';
import { SPACING } from '@/theme/metrics';

import type { FaceState } from '../controllerContext';
import type { ControllerProps } from '../watchController';

/** Returns the most urgent fact about the session, or null if there is none. */
function getStatusText(state: FaceState, translate: Translate): string | null {
  const { session, isLastStrokeRejected, isPhoneConnected, queuedSwingCount } = state;
  if (isLastStrokeRejected) return translate('watch.face.notCounted');
  if (session?.state === 'interrupted') return translate('measure.status.interrupted');
  if (!isPhoneConnected && queuedSwingCount > 0) {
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
  const { translate, formatSpeed } = useLocalization();
  const isMeasuring = useStore(faceStore, ({ session }) => session?.state === 'measuring');
  const statusText = useStore(faceStore, (state) => getStatusText(state, translate));
  const lastSpeedKmh = useStore(faceStore, (state) => state.lastSpeedKmh);
  const strokeSpeedKmh = useStore(liveSpeedStore, selectStrokeSpeedKmh);
  const speed = formatSpeed(strokeSpeedKmh ?? lastSpeedKmh ?? 0);

  return (
    <View accessible style={styles.reading}>
      <AppText
        variant="reading"
        color={isMeasuring ? 'accentText' : 'textSecondary'}
        align="center"
        style={styles.speed}
      >
        {speed.value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {speed.unit}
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
