import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Stores } from '@/store/createStores';
import { FONT_ASSETS } from '@/theme/fontAssets';

/**
 * Loads what the first frame needs, then hides the splash screen and returns true. The history
 * loads after that, so its size never delays Start.
 */
export function useLaunch(stores: Stores): boolean {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const [hasLoadedSettings, setHasLoadedSettings] = useState(false);

  useEffect(() => {
    void stores.measurementStore.getState().checkSensors();
    void Promise.all([
      stores.settingsStore.getState().loadSettings(),
      stores.calibrationStore.getState().loadCalibration(),
    ]).then(() => setHasLoadedSettings(true));
  }, [stores]);

  // After a font error the app renders with the system font.
  const isReady = hasLoadedSettings && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    void stores.swingStore.getState().loadSwings();
    void stores.sessionStore.getState().loadSessions();
    return stores.watchStore.getState().openLink();
  }, [stores, isReady]);

  return isReady;
}
