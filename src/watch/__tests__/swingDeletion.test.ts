import { range } from 'd3-array';

import { DEFAULT_LATENCY_MS } from '@dev/fakes/fakeWatchTransport';

import { advanceTime, connectDevices, startSession, type TestDevices } from './testDevices';

const HOUR_MS = 3_600_000;

/** A reconnection with two queued swings writes 7 keys, and the manifest at most 6 times. */
const MAX_BATCH_WRITE_COUNT = 13;

function dropPhoneMessages({ transport }: TestDevices) {
  transport.setDeliveryPolicy((_message, sender) =>
    sender === 'phone' ? [] : [DEFAULT_LATENCY_MS],
  );
}

describe('a deleted swing', () => {
  it('does not return when its acknowledgement was lost', async () => {
    const devices = await connectDevices();
    dropPhoneMessages(devices);
    const swing = devices.watch.recordSwing();
    await advanceTime();

    await devices.phone.undoStore.getState().deleteSwingWithUndo(swing.id);
    await advanceTime(10_000);

    expect(devices.phone.getSwingIds()).toEqual([]);
  });

  it('does not return after a restart of the phone', async () => {
    const devices = await connectDevices();
    dropPhoneMessages(devices);
    const swing = devices.watch.recordSwing();
    await advanceTime();

    await devices.phone.undoStore.getState().deleteSwingWithUndo(swing.id);
    await devices.restartPhone();
    await advanceTime(10_000);

    expect(devices.phone.getSwingIds()).toEqual([]);
  });

  it.each(range(MAX_BATCH_WRITE_COUNT + 1))(
    'does not return, and an unsaved one arrives, after a kill at write %d of their batch',
    async (writeCount) => {
      const devices = await connectDevices();
      devices.transport.setState('unreachable');
      const swingIds = [devices.watch.recordSwing().id, devices.watch.recordSwing().id];
      devices.phone.storage.haltAfterWrites(writeCount);
      await devices.reconnectLink();
      devices.transport.setState('unreachable');
      await devices.restartPhone();

      const savedIds = devices.phone.getSwingIds();
      await Promise.all(savedIds.map(devices.phone.undoStore.getState().deleteSwingWithUndo));
      await devices.reconnectLink();

      expect(devices.phone.getSwingIds()).toEqual(swingIds.filter((id) => !savedIds.includes(id)));
    },
  );
});

it('does not store a deleted session again when its end arrives', async () => {
  const { phone, watch } = await startSession();
  const { sessionId } = watch.recordSwing();
  await advanceTime();

  await phone.correctionStore.getState().deleteSession(sessionId);
  await advanceTime();

  expect(phone.getSessions()).toEqual([]);
});

describe('deleting all data', () => {
  async function queueSwing(watchClockSkewMs = 0) {
    const devices = await connectDevices({ watchClockSkewMs });
    devices.transport.setState('unreachable');
    devices.watch.recordSwing();
    devices.watch.stopMeasuring();
    await advanceTime(1000);
    return devices;
  }

  it.each([0, HOUR_MS])(
    'discards the queued swings and sessions of a watch whose clock is %d ms ahead',
    async (watchClockSkewMs) => {
      const devices = await queueSwing(watchClockSkewMs);

      await devices.phone.dataStore.getState().deleteAllData();
      await devices.restartPhone();
      await devices.reconnectLink();

      expect(devices.phone.getSwingIds()).toEqual([]);
      expect(devices.phone.getSessions()).toEqual([]);
      expect(devices.watch.getFaceState().queuedSwingCount).toBe(0);
    },
  );

  it.each([0, HOUR_MS])(
    'keeps the later swings of a watch whose clock is %d ms behind',
    async (lagMs) => {
      const { phone, watch, reconnectLink } = await queueSwing(-lagMs);
      await phone.dataStore.getState().deleteAllData();
      await advanceTime(1000);

      const laterSwing = watch.recordSwing();
      await reconnectLink();

      expect(phone.getSwingIds()).toEqual([laterSwing.id]);
    },
  );

  it('keeps the end of a session that continued out of range and has later swings', async () => {
    const { phone, watch, transport, reconnectLink } = await startSession();
    transport.setState('unreachable');
    await phone.dataStore.getState().deleteAllData();
    await advanceTime(10_000);

    watch.recordSwing();
    watch.stopMeasuring();
    await reconnectLink();

    expect(phone.getSessions()).toMatchObject([{ state: 'stopped' }]);
  });

  it('leaves no session after it stops the watch', async () => {
    const { phone, watch } = await startSession();
    watch.recordSwing();
    await advanceTime();

    await phone.dataStore.getState().deleteAllData();
    await advanceTime();

    expect(phone.getSessions()).toEqual([]);
  });

  it("returns the watch's sport to the default, like the phone's", async () => {
    const { phone, reconnectLink } = await connectDevices();
    phone.measurementStore.getState().selectSport('golf');
    await advanceTime();

    await phone.dataStore.getState().deleteAllData();
    await reconnectLink();

    expect(phone.settingsStore.getState().settings.defaultSport).toBe('tennis');
  });

  it('keeps later swings after the clock is set back', async () => {
    const { phone, watch } = await connectDevices();
    await phone.dataStore.getState().deleteAllData();
    jest.setSystemTime(Date.now() - HOUR_MS);

    const laterSwing = watch.recordSwing();
    await advanceTime();

    expect(phone.getSwingIds()).toEqual([laterSwing.id]);
  });

  it('keeps the swings that arrive hours after the clock was corrected', async () => {
    const { phone, watch, transport, reconnectLink } = await connectDevices();
    transport.setState('unreachable');
    jest.setSystemTime(Date.now() + HOUR_MS);
    await phone.dataStore.getState().deleteAllData();
    jest.setSystemTime(Date.now() - HOUR_MS);
    range(50).forEach(() => watch.recordSwing());
    await advanceTime(10_000);

    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await reconnectLink();

    expect(phone.getSwingIds()).toHaveLength(50);
  });

  it('says that it has discarded queued swings', async () => {
    const { phone, reconnectLink } = await queueSwing();
    await phone.dataStore.getState().deleteAllData();

    await reconnectLink();

    expect(phone.shownToasts).toMatchObject([{ messageKey: 'watch.swingsDiscarded' }]);
  });

  it('succeeds on a full disk', async () => {
    const { phone } = await queueSwing();
    phone.storage.failWrites();

    expect(await phone.dataStore.getState().deleteAllData()).toBe(true);
  });
});
