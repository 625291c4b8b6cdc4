import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, type ReactNode } from 'react';

import { ModeGuard } from '@/components/modes/ModeGuard';
import { GripGuard } from '@/components/shell/GripGuard';
import { OffscreenMessages } from '@/components/shell/OffscreenMessages';
import { ToastHost } from '@/components/toasts/ToastHost';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStore, useSettingsStore } from '@/hooks/useStores';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { COLOR_PALETTES } from '@/theme/colors';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// The navigator paints its theme's background behind the screens during a transition.
const NAVIGATION_THEMES = {
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: COLOR_PALETTES.dark.background },
  },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLOR_PALETTES.light.background },
  },
};

// iOS 26 enables the back swipe on the whole screen, where it competes with chart scrubbing.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootLayout(): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  const { direction } = useLocalization();
  const isOnboardingDone = useSettingsStore((state) => state.settings.onboardingDone);
  const stopMeasuring = useMeasurementStore((state) => state.stopMeasuring);

  // Stops on unmount, because the error boundary replaces this layout with a screen without Stop.
  useEffect(() => () => stopMeasuring(), [stopMeasuring]);

  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <LocaleProvider direction={direction}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <GripGuard>
          <Stack screenOptions={SCREEN_OPTIONS}>
            <Stack.Protected guard={isOnboardingDone}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="calibration" options={{ presentation: 'fullScreenModal' }} />
              <Stack.Screen name="swing/[id]" />
              <Stack.Screen name="session/[id]" />
              <Stack.Screen name="players" />
              <Stack.Screen name="player/[id]" />
              <Stack.Screen name="reports" />
              <Stack.Screen name="contest/new" />
              <Stack.Screen name="contest/[id]" />
              <Stack.Screen name="contest/reports" />
              <Stack.Screen name="contest/past" />
              <Stack.Screen name="programme" />
              <Stack.Screen name="data" />
              <Stack.Screen name="help" />
              <Stack.Screen name="+not-found" />
            </Stack.Protected>
            <Stack.Protected guard={!isOnboardingDone}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
          </Stack>
          <ToastHost />
          <OffscreenMessages />
          <ModeGuard />
        </GripGuard>
      </LocaleProvider>
    </ThemeProvider>
  );
}
