import { router } from 'expo-router';
import { useEffect } from 'react';

import { useStores } from '@/hooks/useStores';
import type { DevEnvironment } from '@dev/environment/devEnvironment';

/** Defines `window.testBridge`, through which Playwright drives the fakes. */
export function useTestBridge(environment: DevEnvironment): void {
  const { settingsStore, playerStore } = useStores();

  useEffect(() => {
    const { optionsStore, fakeMotionSource, motionPlayer, interruptApp, fakeWatch } = environment;
    window.testBridge = {
      openRoute: (url) => router.navigate(url),
      setLanguage: (language) => void settingsStore.getState().updateSettings({ language }),
      setDevOptions: (patch) => optionsStore.setState(patch),
      playSwing(options) {
        const { defaultSport } = settingsStore.getState().settings;
        const { handed } = playerStore.getState().selectedPlayer;
        motionPlayer.playSwing({ sportId: defaultSport, handedness: handed, ...options });
      },
      playShake: motionPlayer.playShake,
      playSamples: fakeMotionSource.playSamples,
      isMotionPlaying: () =>
        fakeMotionSource.isPlaying() && fakeMotionSource.getListenerCount() > 0,
      interruptApp,
      fakeWatch,
    };
  }, [environment, settingsStore, playerStore]);
}
