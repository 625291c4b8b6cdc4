import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '@/services/types';
import type { Stores } from '@/store/createStores';
import { launchStores } from '@/store/launchStores';
import { FONT_ASSETS } from '@/theme/fontAssets';

/** Launches `stores`. Once the first frame can be drawn, hides the splash screen and returns true. */
export function useLaunch(stores: Stores, services: Services): boolean {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const [hasLoadedPreferences, setHasLoadedPreferences] = useState(false);

  useEffect(() => {
    const { preferencesLoad, closeStores } = launchStores(stores, services);
    void preferencesLoad.then(() => setHasLoadedPreferences(true));
    return closeStores;
  }, [stores, services]);

  useEffect(() => {
    if (fontError !== null) services.reportError(fontError);
  }, [services, fontError]);

  // After a font error the app renders with the system font.
  const isReady = hasLoadedPreferences && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
