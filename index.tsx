import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices();

function ProductionApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
