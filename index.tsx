import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { NativeAppearance } from '@/components/shell/NativeAppearance';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices();

function ProductionApp(): ReactNode {
  return (
    <App services={services}>
      <NativeAppearance />
    </App>
  );
}

registerRootComponent(ProductionApp);
