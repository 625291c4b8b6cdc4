import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';

// `useLaunch` hides the splash screen after the fonts and the settings have loaded.
void preventAutoHideAsync();

const routeContext = require.context('../app');

/** `children` render above the navigator, with access to the app's contexts. */
export function App({ services, children }: AppProvidersProps): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
