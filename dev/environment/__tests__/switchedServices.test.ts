import { createFakeAppLifecycle } from '@dev/fakes/fakeAppLifecycle';
import { createFakeMotionSource } from '@dev/fakes/fakeMotionSource';
import { createFakeShare } from '@dev/fakes/fakeShare';

import { createDevOptionsStore } from '../devOptions';
import {
  createSwitchedMotionSource,
  createSwitchedShare,
  mergeAppLifecycles,
} from '../switchedServices';

it('reports the availability of the selected motion source', async () => {
  const deviceSource = createFakeMotionSource();
  deviceSource.setAvailable(false);
  const optionsStore = createDevOptionsStore();
  const source = createSwitchedMotionSource(deviceSource, createFakeMotionSource(), optionsStore);

  optionsStore.setState({ isSimulated: true });

  expect(await source.isAvailable()).toBe(true);
});

it('shares through the device by default', async () => {
  const deviceShare = createFakeShare();
  const share = createSwitchedShare(deviceShare, createFakeShare(), createDevOptionsStore());

  await share.shareFile('file:///swings.csv', 'text/csv');

  expect(deviceShare.sharedFiles).toHaveLength(1);
});

it('reports sharing as unavailable when the option is off', async () => {
  const optionsStore = createDevOptionsStore({ isSharingAvailable: false });
  const share = createSwitchedShare(createFakeShare(), createFakeShare(), optionsStore);

  expect(await share.isAvailable()).toBe(false);
});

it('forwards the events of every merged lifecycle', () => {
  const lifecycles = [createFakeAppLifecycle(), createFakeAppLifecycle()];
  const listener = jest.fn();
  mergeAppLifecycles(lifecycles).onBackground(listener);

  lifecycles.forEach((lifecycle) => lifecycle.enterBackground());

  expect(listener).toHaveBeenCalledTimes(2);
});
