import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { COLOR_PALETTES } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { WatchApp } from '@/watch/WatchApp';

import type { FakeWatchProps } from './fakeWatch';

/** In points, as on a 46 mm watch. */
const SCREEN = { width: 208, height: 248, borderRadius: 48 };

const BEZEL_WIDTH = 5;

function PairingPrompt({ fakeWatch }: FakeWatchProps): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.prompt}>
        <AppText variant="bodyStrong" align="center">
          Simulated watch
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          Runs the real watch face on a fake transport.
        </AppText>
      </View>
      <Button
        variant="secondary"
        label="Pair"
        onPress={() => fakeWatch.setTransportState('reachable')}
        style={styles.pairButton}
      />
    </ColorSchemeContext>
  );
}

/** The real watch face in a watch case. */
export function WatchPreview({ fakeWatch }: FakeWatchProps): ReactNode {
  const { locale } = useServices();
  const deviceLocale = useMemo(() => locale.getDeviceLocale(), [locale]);
  const { controller, transportState } = useStore(fakeWatch.stateStore);

  return (
    <View testID="watch-preview" style={styles.bezel}>
      <View style={styles.crown} />
      <View style={styles.screen}>
        {controller === null || transportState === 'notPaired' ? (
          <PairingPrompt fakeWatch={fakeWatch} />
        ) : (
          <WatchApp controller={controller} deviceLocale={deviceLocale} />
        )}
      </View>
    </View>
  );
}

const CASE_COLOR = '#4A4A4D';

const styles = StyleSheet.create({
  bezel: {
    alignSelf: 'center',
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN.borderRadius + BEZEL_WIDTH,
    backgroundColor: CASE_COLOR,
  },
  crown: {
    position: 'absolute',
    top: SCREEN.height / 4,
    end: -BEZEL_WIDTH,
    width: 2 * BEZEL_WIDTH,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: CASE_COLOR,
  },
  screen: { ...SCREEN, overflow: 'hidden', backgroundColor: COLOR_PALETTES.dark.background },
  prompt: { flex: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  pairButton: { minHeight: MIN_TOUCH_SIZE, margin: SPACING.lg, marginTop: 0 },
});
