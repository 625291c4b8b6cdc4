import fc from 'fast-check';

import { SPORT_IDS } from '@/logic/models/sport';
import type { Swing } from '@/logic/models/swing';
import { getKeySuffixes, OUTBOX_KEY_PREFIX, SWING_KEY_PREFIX } from '@/storage/storageKeys';
import { createFakeStorage, type FakeStorage } from '@dev/fakes/fakeStorage';
import { DEFAULT_LATENCY_MS } from '@dev/fakes/fakeWatchTransport';

import { advanceTime, connectDevices, type TestDevices } from './testDevices';

const SCHEDULE_COUNT = 1000;
const SEED = 20260314;

/** Longer than the link timeout, so that messages also arrive after a disconnection. */
const MAX_DELAY_MS = 7000;

interface Run {
  devices: TestDevices;
  recordedSwings: Swing[];
  /** One id for each swing of each successful write on the phone. */
  writtenIds: string[];
  deletedIds: Set<string>;
  /** Swings that were in neither device's storage when the watch was killed with a full disk. */
  unpersistedIds: Set<string>;
  /** The swings recorded since the watch's writes began to fail, or null if they succeed. */
  swingsSinceWatchFault: Swing[] | null;
}

async function restartWatch(run: Run) {
  const storedIds = [
    ...getKeySuffixes(
      await run.devices.watch.storage.reopenStorage().getAllKeys(),
      OUTBOX_KEY_PREFIX,
    ),
    ...run.writtenIds,
  ];
  for (const { id } of run.swingsSinceWatchFault ?? []) {
    if (!storedIds.includes(id)) run.unpersistedIds.add(id);
  }
  await run.devices.restartWatch();
  if (run.swingsSinceWatchFault) run.devices.watch.storage.failWrites();
}

function logWrites(storage: FakeStorage, writtenIds: string[]): FakeStorage {
  return {
    ...storage,
    async multiSet(entries) {
      await storage.multiSet(entries);
      writtenIds.push(
        ...getKeySuffixes(
          entries.map(([key]) => key),
          SWING_KEY_PREFIX,
        ),
      );
    },
  };
}

function restartPhone({ devices, writtenIds }: Run) {
  return devices.restartPhone(logWrites(devices.phone.storage.reopenStorage(), writtenIds));
}

async function deleteLatestSwing({ devices: { phone }, deletedIds }: Run) {
  const swingId = phone.getSwingIds().at(-1);
  if (swingId === undefined) return;
  phone.storage.clearFaults();
  if (await phone.undoStore.getState().deleteSwingWithUndo(swingId)) deletedIds.add(swingId);
}

/** `variant` is a small integer that selects among the forms of an action. */
const ACTIONS = {
  recordSwing(run) {
    const swing = run.devices.watch.recordSwing();
    run.recordedSwings.push(swing);
    run.swingsSinceWatchFault?.push(swing);
  },
  stopFromPhone: ({ devices }) => devices.phone.getWatchState().requestStop(),
  changeSport: ({ devices }, variant) => devices.watch.selectSport(SPORT_IDS[variant]),
  leaveRange: ({ devices }) => devices.transport.setState('unreachable'),
  enterRange: ({ devices }, variant) =>
    devices.transport.setState(variant === 0 ? 'staleUnreachable' : 'reachable'),
  failPhoneWrites: ({ devices }, variant) =>
    devices.phone.storage.failWrites(
      [/^/, /^swing:/, /^swingIndex/, /^sessions/, /^watch/][variant],
    ),
  repairPhoneStorage: ({ devices }) => devices.phone.storage.clearFaults(),
  failWatchWrites(run) {
    run.devices.watch.storage.failWrites();
    run.swingsSinceWatchFault ??= [];
  },
  failWatchRemovals: ({ devices }) => devices.watch.storage.failRemovals(),
  async repairWatchStorage(run) {
    run.devices.watch.storage.clearFaults();
    await advanceTime(2000);
    run.swingsSinceWatchFault = null;
  },
  restartPhone,
  async killPhoneDuringBatch(run, variant): Promise<void> {
    run.devices.phone.storage.haltAfterWrites(2 * variant);
    ACTIONS.recordSwing(run);
    await advanceTime(2000);
    await restartPhone(run);
  },
  restartWatch,
  deleteLatestSwing,
} satisfies Record<string, (run: Run, variant: number) => unknown>;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 1, arbitrary: fc.constant('recordSwing' as const) },
    {
      weight: 3,
      arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
    },
  ),
  variant: fc.nat(4),
  pauseMs: fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 2000 })),
});

/** The delay of each copy of one message. Unequal delays reorder the messages. */
const deliveryArbitrary = fc.array(fc.oneof(fc.nat(100), fc.nat(MAX_DELAY_MS)), { maxLength: 2 });

const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 8, maxLength: 18 }),
  deliveries: fc.array(deliveryArbitrary, { minLength: 5, maxLength: 15 }),
});

type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs the steps on a faulty link, then removes every fault and waits for the delayed messages. */
async function runSchedule({ steps, deliveries }: Schedule) {
  const writtenIds: string[] = [];
  const devices = await connectDevices({
    phoneStorage: logWrites(createFakeStorage(), writtenIds),
  });
  const run: Run = {
    devices,
    writtenIds,
    recordedSwings: [],
    deletedIds: new Set(),
    unpersistedIds: new Set(),
    swingsSinceWatchFault: null,
  };
  let messageCount = 0;
  devices.transport.setDeliveryPolicy(() => deliveries[messageCount++ % deliveries.length]);

  for (const { action, variant, pauseMs } of steps) {
    await ACTIONS[action](run, variant);
    await advanceTime(pauseMs);
  }

  devices.phone.storage.clearFaults();
  devices.watch.storage.clearFaults();
  devices.transport.setState('reachable');
  devices.transport.setDeliveryPolicy(() => [DEFAULT_LATENCY_MS]);
  await advanceTime(MAX_DELAY_MS);
  return run;
}

it('saves every swing exactly once and in order, whatever the faults and restarts', async () => {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const { devices, recordedSwings, writtenIds, deletedIds, unpersistedIds } =
      await runSchedule(schedule);

    const isPersisted = (id: string) => !unpersistedIds.has(id);
    const expectedIds = recordedSwings.map(({ id }) => id).filter(isPersisted);
    expect(writtenIds.filter(isPersisted)).toEqual(expectedIds);
    expect(devices.phone.getSwingIds().filter(isPersisted)).toEqual(
      expectedIds.filter((id) => !deletedIds.has(id)),
    );
    expect(devices.watch.getFaceState().queuedSwingCount).toBe(0);
  });

  await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED });
});
