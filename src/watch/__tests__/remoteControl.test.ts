import { DEFAULT_LATENCY_MS } from '@dev/fakes/fakeWatchTransport';

import {
  advanceTime,
  connectDevices,
  setNextDelivery,
  startSession,
  type TestDevices,
} from './testDevices';

function getSessionStates({ phone, watch }: TestDevices) {
  return {
    phone: phone.getWatchState().session?.state,
    watch: watch.getFaceState().session?.state,
  };
}

describe('Start', () => {
  it('works from the watch', async () => {
    const devices = await startSession();

    expect(getSessionStates(devices)).toEqual({ phone: 'measuring', watch: 'measuring' });
  });

  it.each([0, 3_600_000, -3_600_000])(
    "works from the phone if the watch's clock differs by %d ms",
    async (watchClockSkewMs) => {
      const devices = await connectDevices({ watchClockSkewMs });

      devices.phone.getWatchState().requestStart();
      await advanceTime();

      expect(getSessionStates(devices)).toEqual({ phone: 'measuring', watch: 'measuring' });
    },
  );

  it('is repeated if its message is lost', async () => {
    const devices = await connectDevices();
    setNextDelivery(devices, []);

    devices.phone.getWatchState().requestStart();
    await advanceTime(2000);

    expect(devices.watch.getFaceState().session?.state).toBe('measuring');
  });

  it('does not undo a later Stop that arrived first', async () => {
    const devices = await connectDevices();
    setNextDelivery(devices, [1000]);

    devices.phone.getWatchState().requestStart();
    devices.phone.getWatchState().requestStop();
    await advanceTime(10_000);

    expect(devices.watch.getFaceState().session).toBeNull();
  });

  it('is executed once if the phone repeats it after Stop on the watch', async () => {
    const { phone, watch, transport } = await connectDevices();
    transport.setDeliveryPolicy((_message, sender) =>
      sender === 'phone' ? [DEFAULT_LATENCY_MS] : [],
    );
    phone.getWatchState().requestStart();
    await advanceTime();
    watch.stopMeasuring();

    await phone.settingsStore.getState().updateSettings({ unit: 'mph' });
    await advanceTime();

    expect(watch.getFaceState().session?.state).toBe('stopped');
  });

  it('is not executed if it arrives after 6 s', async () => {
    const { phone, watch, transport } = await connectDevices();
    transport.setDeliveryPolicy(() => [6001]);

    phone.getWatchState().requestStart();
    await advanceTime(30_000);

    expect(watch.getFaceState().session).toBeNull();
  });

  it('reports a watch that does not answer within 6 s', async () => {
    const { phone, transport } = await connectDevices();
    transport.setState('unreachable');

    phone.getWatchState().requestStart();
    await advanceTime(6000);

    expect(phone.shownToasts).toMatchObject([{ messageKey: 'watch.noAnswer' }]);
  });

  it('reports nothing once the watch has confirmed', async () => {
    const { phone } = await connectDevices();

    phone.getWatchState().requestStart();
    await advanceTime(10_000);

    expect(phone.shownToasts).toEqual([]);
  });
});

describe('Stop', () => {
  it('works from the watch', async () => {
    const devices = await startSession();

    devices.watch.stopMeasuring();
    await advanceTime();

    expect(getSessionStates(devices)).toEqual({ phone: 'stopped', watch: 'stopped' });
  });

  it('works from the phone', async () => {
    const devices = await startSession();

    devices.phone.getWatchState().requestStop();
    await advanceTime();

    expect(getSessionStates(devices)).toEqual({ phone: 'stopped', watch: 'stopped' });
  });

  it('is not implied by silence on the link', async () => {
    const devices = await startSession();

    devices.transport.setState('unreachable');
    await advanceTime(60_000);

    expect(getSessionStates(devices)).toEqual({ phone: 'measuring', watch: 'measuring' });
  });

  it('ends the session on the phone if the watch does not answer', async () => {
    const devices = await startSession();
    devices.transport.setState('unreachable');

    devices.phone.getWatchState().requestStop();
    await advanceTime(6000);

    expect(getSessionStates(devices)).toEqual({ phone: 'interrupted', watch: 'measuring' });
  });

  it('is pending until the watch answers', async () => {
    const { phone, transport } = await startSession();
    transport.setState('unreachable');

    phone.getWatchState().requestStop();

    expect(phone.getWatchState().pendingAction).toBe('stop');
  });

  it.each([0, 60_000])(
    'is withdrawn by a Start %i ms before the end of the outage',
    async (delayMs) => {
      const devices = await startSession();
      devices.transport.setState('unreachable');
      devices.phone.getWatchState().requestStop();
      await advanceTime(10_000);
      devices.phone.getWatchState().requestStart();
      await advanceTime(delayMs);

      await devices.reconnectLink();

      expect(getSessionStates(devices)).toEqual({ phone: 'measuring', watch: 'measuring' });
    },
  );

  it('reaches the watch after an outage', async () => {
    const devices = await startSession();
    devices.transport.setState('unreachable');
    devices.phone.getWatchState().requestStop();
    await advanceTime(60_000);

    await devices.reconnectLink();

    expect(getSessionStates(devices)).toEqual({ phone: 'stopped', watch: 'stopped' });
  });

  it('does not end a later session that the watch started during the outage', async () => {
    const devices = await startSession();
    devices.transport.setState('unreachable');
    devices.phone.getWatchState().requestStop();
    await advanceTime(60_000);
    devices.watch.stopMeasuring();
    devices.watch.startMeasuring();

    await devices.reconnectLink();

    expect(getSessionStates(devices)).toEqual({ phone: 'measuring', watch: 'measuring' });
  });

  it('reports nothing if an idle watch does not answer', async () => {
    const { phone, transport } = await connectDevices();
    transport.setState('unreachable');

    phone.getWatchState().requestStop();
    await advanceTime(10_000);

    expect(phone.shownToasts).toEqual([]);
  });
});
