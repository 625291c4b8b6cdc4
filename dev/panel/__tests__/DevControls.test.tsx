import { render } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { SWING_KEY_PREFIX } from '@/storage/storageKeys';
import { createDevEnvironment } from '@dev/environment/devEnvironment';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { advanceTime } from '@dev/testing/renderApp';
import { getButton, pressButton, pressControl } from '@dev/testing/screenSteps';

import { DevControls } from '../DevControls';

async function renderPhoneControls() {
  const deviceServices = createFakeServices();
  const environment = createDevEnvironment(deviceServices);
  render(
    <AppProviders services={environment.services}>
      <DevControls environment={environment} />
    </AppProviders>,
  );
  await advanceTime(0);
  return { deviceServices, environment };
}

beforeEach(() => jest.useFakeTimers());

it('starts on the sensors of the phone', async () => {
  const { deviceServices, environment } = await renderPhoneControls();

  environment.services.motionSource.onSample(jest.fn());

  expect(deviceServices.motionSource.getListenerCount()).toBe(1);
});

it('disables Swing while the sensors of the phone are selected', async () => {
  await renderPhoneControls();

  expect(getButton('Swing')).toBeDisabled();
});

it('switches to the fake sensors', async () => {
  const { environment } = await renderPhoneControls();

  await pressControl('switch', 'Fakes');
  environment.services.motionSource.onSample(jest.fn());

  expect(environment.fakeMotionSource.getListenerCount()).toBe(1);
});

it('reports the error of a seed whose write fails', async () => {
  const { deviceServices } = await renderPhoneControls();
  deviceServices.storage.failWrites(new RegExp(`^${SWING_KEY_PREFIX}`));

  await pressButton('Seed builder');

  expect(deviceServices.reportError.errors).toHaveLength(1);
});
