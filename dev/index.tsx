import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';

import { BrowserApp } from './browser/BrowserApp';
import { createBrowserEnvironment } from './browser/browserEnvironment';
import { DevApp } from './DevApp';
import { createDevEnvironment } from './environment/devEnvironment';
import { DevPanelTab } from './panel/DevPanelTab';

if (Platform.OS === 'web') {
  const environmentPromise = createBrowserEnvironment();
  registerRootComponent(() => <BrowserApp environmentPromise={environmentPromise} />);
} else {
  const environment = createDevEnvironment(createDeviceServices());
  registerRootComponent(() => (
    <DevApp environment={environment}>
      <DevPanelTab environment={environment} />
    </DevApp>
  ));
}
