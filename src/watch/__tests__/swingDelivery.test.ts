import { range } from 'd3-array';

import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { DEFAULT_LATENCY_MS } from '@dev/fakes/fakeWatchTransport';

import { advanceTime, connectDevices } from './testDevices';

const HOUR_MS = 3_600_000;

describe('a live swing', () => {
  it('is saved unchanged, with the watch as its source', async () => {
    const { phone, watch } = await connectDevices();

    const swing = watch.recordSwing();
    await advanceTime();

    expect(await phone.swingStore.getState().readSwing(swing.id)).toEqual({
      ...swing,
      source: 'watch',
    });
  });

  it('is announced once, even if its message is duplicated', async () => {
    const { phone, watch, transport } = await connectDevices();
    transport.setDeliveryPolicy(() => [20, 3000]);

    const swing = watch.recordSwing();
    await advanceTime(10_000);

    expect(phone.shownToasts).toMatchObject([{ kind: 'swing', swingId: swing.id }]);
  });

  it('is delivered while a stale flag reports unreachable', async () => {
    const { phone, watch, transport } = await connectDevices();
    transport.setState('staleUnreachable');

    const swing = watch.recordSwing();
    await advanceTime();

    expect(phone.getSwingIds()).toEqual([swing.id]);
  });

  it('is delivered while the phone is in the background', async () => {
    const { phone, watch } = await connectDevices();
    watch.startMeasuring();
    await advanceTime();
    phone.services.appLifecycle.enterBackground();

    const swing = watch.recordSwing();
    await advanceTime();

    expect(phone.getSwingIds()).toEqual([swing.id]);
  });

  it("leaves the watch's storage once it is acknowledged", async () => {
    const { watch } = await connectDevices();

    const swing = watch.recordSwing();
    await advanceTime();

    expect([...watch.storage.values.values()].join()).not.toContain(swing.id);
  });

  it.each([HOUR_MS, -HOUR_MS])(
    "has the phone's time if the watch's clock differs by %d ms",
    async (watchClockSkewMs) => {
      const { phone, watch } = await connectDevices({ watchClockSkewMs });
      const expectedTimeMs = Date.now();

      watch.recordSwing();
      await advanceTime();

      const [{ startedAtMs }] = phone.swingStore.getState().summaries;
      expect(Math.abs(startedAtMs - expectedTimeMs)).toBeLessThanOrEqual(DEFAULT_LATENCY_MS);
    },
  );
});

describe('swings queued during a 4 s outage', () => {
  async function queueSwings() {
    const devices = await connectDevices();
    devices.watch.startMeasuring();
    await advanceTime();
    devices.transport.setState('unreachable');
    const firstSwing = devices.watch.recordSwing();
    await advanceTime(2000);
    const secondSwing = devices.watch.recordSwing();
    await advanceTime(2000);
    return { devices, swings: [firstSwing, secondSwing] };
  }

  it('are saved at the times that they happened', async () => {
    const { devices, swings } = await queueSwings();

    await devices.reconnectLink();

    expect(devices.phone.swingStore.getState().summaries).toMatchObject(
      swings.map(({ id, startedAt }) => ({ id, startedAtMs: Date.parse(startedAt) })),
    );
  });

  it('survive a restart of the watch', async () => {
    const { devices, swings } = await queueSwings();

    await devices.restartWatch();
    await devices.reconnectLink();

    expect(devices.phone.getSwingIds()).toEqual(swings.map(({ id }) => id));
  });

  it('survive a launch at which the watch cannot read its outbox', async () => {
    const { devices, swings } = await queueSwings();
    devices.watch.storage.failKeyListing();
    await devices.restartWatch();
    const laterSwing = devices.watch.recordSwing();
    await advanceTime();

    devices.watch.storage.clearFaults();
    await devices.restartWatch();
    await devices.reconnectLink();

    expect(devices.phone.getSwingIds()).toEqual([...swings, laterSwing].map(({ id }) => id));
  });

  it('reach a reinstalled phone', async () => {
    const { devices, swings } = await queueSwings();

    await devices.restartPhone(createFakeStorage());
    await devices.reconnectLink();

    expect(devices.phone.getSwingIds()).toEqual(swings.map(({ id }) => id));
  });

  it('arrive with the end of a session that stopped during the outage', async () => {
    const { devices } = await queueSwings();
    devices.watch.stopMeasuring();
    const endedAt = new Date().toISOString();

    await devices.reconnectLink();

    expect(devices.phone.getSessions()).toMatchObject([
      { source: 'watch', state: 'stopped', swingCount: 2, endedAt },
    ]);
  });
});

describe('500 swings queued during a 30-minute outage', () => {
  const SWING_COUNT = 500;
  const OUTAGE_MS = 30 * 60_000;

  async function drainBacklog() {
    const devices = await connectDevices();
    const samples = range(0, 600, 20).map((tMs) => ({ tMs, accelMs2: 112.5, speedKmh: 84.2 }));
    const messageSizesBytes: number[] = [];
    const swingIds: string[] = [];
    devices.transport.phoneLink.onMessage((text) =>
      messageSizesBytes.push(Buffer.byteLength(text)),
    );
    devices.transport.setState('unreachable');
    while (swingIds.length < SWING_COUNT) {
      swingIds.push(devices.watch.recordSwing({ samples }).id);
      await advanceTime(OUTAGE_MS / SWING_COUNT);
    }

    devices.transport.setState('reachable');
    await advanceTime(10_000);
    return { phone: devices.phone, swingIds, messageSizesBytes };
  }

  let backlog: Awaited<ReturnType<typeof drainBacklog>>;
  beforeAll(async () => {
    backlog = await drainBacklog();
  });

  it('are all saved, in order', () => {
    expect(backlog.phone.getSwingIds()).toEqual(backlog.swingIds);
  });

  it('are sent in messages of at most 32 KB', () => {
    expect(Math.max(...backlog.messageSizesBytes)).toBeLessThanOrEqual(32_000);
  });

  it('cause one summary toast, which names the record among them', () => {
    expect(backlog.phone.shownToasts).toMatchObject([
      { messageKey: 'watch.recordReceived', count: SWING_COUNT },
    ]);
  });
});

describe('a swing that the phone cannot write', () => {
  async function failDelivery() {
    const devices = await connectDevices();
    devices.phone.storage.failWrites(/^swing:/);
    const swing = devices.watch.recordSwing();
    await advanceTime(10_000);
    return { ...devices, swing };
  }

  it('stays queued on the watch', async () => {
    const { watch } = await failDelivery();

    expect(watch.getFaceState().queuedSwingCount).toBe(1);
  });

  it('is reported on the phone for as long as it fails', async () => {
    const { phone } = await failDelivery();

    expect(phone.getWatchState().isSaveFailing).toBe(true);
  });

  it('is reported on the connected watch', async () => {
    const { watch } = await failDelivery();

    expect(watch.getFaceState()).toMatchObject({ isPhoneConnected: true, isDeliveryStalled: true });
  });

  it('is saved when storage recovers', async () => {
    const { phone, swing } = await failDelivery();

    phone.storage.clearFaults();
    await advanceTime(2000);

    expect(phone.getSwingIds()).toEqual([swing.id]);
  });
});

describe('a reinstalled watch', () => {
  async function reinstallDuringSession() {
    const devices = await connectDevices();
    devices.watch.recordSwing();
    await advanceTime();
    await devices.restartWatch(createFakeStorage());
    await advanceTime();
    return devices;
  }

  it('delivers its new swings', async () => {
    const { phone, watch } = await reinstallDuringSession();

    const swing = watch.recordSwing();
    await advanceTime();

    expect(phone.getSwingIds()).toContain(swing.id);
  });

  it('leaves its earlier session interrupted', async () => {
    const { phone } = await reinstallDuringSession();

    expect(phone.getSessions()).toMatchObject([{ state: 'interrupted' }]);
  });
});
