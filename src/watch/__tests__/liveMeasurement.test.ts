import { range } from 'd3-array';

import { advanceTime, startSession, type TestDevices } from './testDevices';

async function emitSpeed({ watch }: TestDevices, speedKmh: number) {
  for (const timeMs of range(0, 200, 20)) {
    watch.getCapture().onLiveSpeed({ timeMs, speedKmh, isSwinging: true });
  }
  await advanceTime();
}

describe('the live speed', () => {
  it("reaches the phone's chart", async () => {
    const devices = await startSession();

    await emitSpeed(devices, 42);

    expect(devices.phone.liveSpeedStore.getState().points.at(-1)?.speedKmh).toBe(42);
  });

  it('is not queued during an outage', async () => {
    const devices = await startSession();
    devices.transport.setState('unreachable');
    await emitSpeed(devices, 42);

    await devices.reconnectLink();

    expect(devices.phone.liveSpeedStore.getState().points).toEqual([]);
  });

  it('is cleared on the phone when the link times out', async () => {
    const devices = await startSession();
    await emitSpeed(devices, 42);

    devices.transport.setState('unreachable');
    await advanceTime(6000);

    expect(devices.phone.liveSpeedStore.getState().points).toEqual([]);
  });

  it('is cleared on the phone when the session ends', async () => {
    const devices = await startSession();
    await emitSpeed(devices, 42);

    devices.watch.stopMeasuring();
    await advanceTime();

    expect(devices.phone.liveSpeedStore.getState().points).toEqual([]);
  });
});

it('shows the reason for a discarded stroke on the phone', async () => {
  const { phone, watch } = await startSession();

  watch.getCapture().onRejection?.({ startMs: 0, reason: 'implausibleSpeed' });
  await advanceTime();

  expect(phone.shownToasts).toMatchObject([{ messageKey: 'measure.rejection.implausibleSpeed' }]);
});

it("interrupts the session on both ends when the watch's sensors stall", async () => {
  const { phone, watch } = await startSession();

  watch.getCapture().onFault('sensorsStalled');
  await advanceTime();

  expect(watch.getFaceState().session?.state).toBe('interrupted');
  expect(phone.getWatchState().session?.state).toBe('interrupted');
});
