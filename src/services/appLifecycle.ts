import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, Unsubscribe } from './types';

function subscribeToStates(states: readonly AppStateStatus[], listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (states.includes(state)) listener();
  });
  return () => subscription.remove();
}

export function createAppLifecycle(): AppLifecycle {
  return {
    // Only iOS has `inactive`: a full-screen call, the app switcher or Control Centre.
    onBackground: (listener) => subscribeToStates(['background', 'inactive'], listener),
    onForeground: (listener) => subscribeToStates(['active'], listener),
  };
}
