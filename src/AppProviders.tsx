import { useState, type ReactNode } from 'react';

import { PreferencesProvider } from '@/components/shell/PreferencesProvider';
import { useLaunch } from '@/hooks/useLaunch';
import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/types';
import { createStores } from '@/store/createStores';

export interface AppProvidersProps {
  /** Read once, at mount. */
  services: Services;
  children?: ReactNode;
}

/** Separate from `App`, because Jest cannot load a module that calls `require.context`. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [stores] = useState(() => createStores(services));
  const isReady = useLaunch(stores, services);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <PreferencesProvider>{children}</PreferencesProvider>
      </StoresContext>
    </ServicesContext>
  );
}
