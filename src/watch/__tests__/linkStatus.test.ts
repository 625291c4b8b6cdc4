import { FORMAT_VERSION } from '@/storage/formats/format';
import { buildId } from '@dev/fixtures/builders';

import { advanceTime, connectDevices } from './testDevices';

/** Valid except for `version`. */
const NEWER_VERSION_MESSAGE = {
  version: FORMAT_VERSION + 1,
  senderId: buildId('watch'),
  sequence: 1,
  body: { type: 'rejection', reason: 'tooShort' },
};

describe('the link status', () => {
  it('is connected on both ends after a ping and its reply', async () => {
    const { phone, watch } = await connectDevices();

    expect(phone.getWatchState().status).toBe('connected');
    expect(watch.getFaceState().isPhoneConnected).toBe(true);
  });

  it('is maintained by one ping every 2 s', async () => {
    const { transport } = await connectDevices();
    const messageTypes: string[] = [];
    transport.phoneLink.onMessage((text) => messageTypes.push(JSON.parse(text).body.type));

    await advanceTime(10_000);

    expect(messageTypes).toEqual(Array(5).fill('ping'));
  });

  it.each([
    [5999, 'connected'],
    [6000, 'notConnected'],
  ])('after %d ms of silence is %s', async (silenceMs, expectedStatus) => {
    const { phone, transport } = await connectDevices();
    const lastMessageMs = Date.parse(phone.getWatchState().lastMessageAt!);

    transport.setState('unreachable');
    await advanceTime(lastMessageMs + silenceMs - Date.now());

    expect(phone.getWatchState().status).toBe(expectedStatus);
  });

  it('is not connected on both ends if a transport that reports reachable delivers nothing', async () => {
    const { phone, watch, transport } = await connectDevices();

    transport.setDeliveryPolicy(() => []);
    await advanceTime(6000);

    expect(phone.getWatchState().status).toBe('notConnected');
    expect(watch.getFaceState().isPhoneConnected).toBe(false);
  });

  it('stays connected while a stale flag reports unreachable', async () => {
    const { phone, transport } = await connectDevices();

    transport.setState('staleUnreachable');
    await advanceTime(30_000);

    expect(phone.getWatchState().status).toBe('connected');
  });

  it.each([
    ['truncated JSON', '{"version":2,'],
    ['a ping without its fields', '{"version":2,"body":{"type":"ping"}}'],
    ['a message of a newer version', JSON.stringify(NEWER_VERSION_MESSAGE)],
  ])('stays not connected after %s', async (_description, text) => {
    const { phone, watch, transport } = await connectDevices();
    watch.killApp();
    await advanceTime(6000);

    transport.watchLink.sendMessage(text);
    await advanceTime();

    expect(phone.getWatchState().status).toBe('notConnected');
  });

  it('is not paired after the watch is unpaired', async () => {
    const { phone, transport } = await connectDevices();

    transport.setState('notPaired');
    await advanceTime(6000);

    expect(phone.getWatchState()).toMatchObject({ status: 'notPaired', lastMessageAt: null });
  });

  it('is not connected after a silent watch is paired', async () => {
    const { phone, transport } = await connectDevices();
    transport.setState('notPaired');
    await advanceTime(6000);

    transport.setState('unreachable');
    await advanceTime(2000);

    expect(phone.getWatchState().status).toBe('notConnected');
  });

  it('is not connected at launch, with the stored time of the last message', async () => {
    const devices = await connectDevices();
    const { lastMessageAt } = devices.phone.getWatchState();
    devices.transport.setState('unreachable');

    await devices.restartPhone();
    await advanceTime();

    expect(devices.phone.getWatchState()).toMatchObject({ status: 'notConnected', lastMessageAt });
  });
});

describe.each(['workoutPermissionDenied', 'otherWorkoutActive'] as const)(
  'the error %s',
  (error) => {
    async function startWithError() {
      const devices = await connectDevices();
      devices.watch.setWorkoutError(error);
      devices.watch.startMeasuring();
      await advanceTime();
      return devices;
    }

    it('blocks Start on the watch', async () => {
      const { watch } = await startWithError();

      expect(watch.getFaceState()).toMatchObject({ error, session: null });
    });

    it('blocks Start from the phone', async () => {
      const { phone, watch } = await connectDevices();
      watch.setWorkoutError(error);

      phone.getWatchState().requestStart();
      await advanceTime();

      expect(phone.getWatchState()).toMatchObject({ error, session: null });
    });

    it('reaches the phone without a disconnection', async () => {
      const { phone } = await startWithError();

      await advanceTime(30_000);

      expect(phone.getWatchState()).toMatchObject({ error, status: 'connected' });
    });

    it('is repeated to a relaunched phone', async () => {
      const devices = await startWithError();

      await devices.restartPhone();
      await advanceTime(2000);

      expect(devices.phone.getWatchState().error).toBe(error);
    });

    it('clears on both ends once it is fixed', async () => {
      const { phone, watch } = await startWithError();

      watch.setWorkoutError('none');
      await advanceTime(2000);

      expect([phone.getWatchState().error, watch.getFaceState().error]).toEqual(['none', 'none']);
    });
  },
);
