import { createSeededStorage } from '@/store/__tests__/testApp';
import { buildPlayer } from '@dev/fixtures/builders';

import { advanceTime, connectDevices, type TestDevices } from './testDevices';

const guest = buildPlayer({ handed: 'left' });

async function connectWithGuest() {
  return connectDevices({ phoneStorage: await createSeededStorage({ otherPlayers: [guest] }) });
}

async function selectGuest({ phone }: TestDevices) {
  await advanceTime();
  phone.measurementStore.getState().selectPlayer(guest.id);
  await advanceTime();
}

function getSummaries({ phone }: TestDevices) {
  return phone.swingStore.getState().summaries;
}

it('gives the swings after a change of player to that player', async () => {
  const devices = await connectWithGuest();
  devices.watch.recordSwing();
  await selectGuest(devices);

  devices.watch.recordSwing();
  await advanceTime();

  expect(getSummaries(devices)).toMatchObject([{ playerId: 'first' }, { playerId: guest.id }]);
});

describe('a player who is selected while the watch is out of range', () => {
  it('owns a later session, with the sides of their handedness, also after a restart', async () => {
    const devices = await connectWithGuest();
    devices.transport.setState('unreachable');
    await selectGuest(devices);
    devices.watch.recordSwing({ strokeSide: 'backhand' });
    await devices.restartPhone();

    await devices.reconnectLink();

    expect(getSummaries(devices)).toMatchObject([{ playerId: guest.id, strokeSide: 'forehand' }]);
  });

  it('does not own a session that had already started', async () => {
    const devices = await connectWithGuest();
    devices.transport.setState('unreachable');
    devices.watch.startMeasuring();
    await selectGuest(devices);
    devices.watch.recordSwing();

    await devices.reconnectLink();

    expect(getSummaries(devices)).toMatchObject([{ playerId: 'first' }]);
  });
});

describe('the queued swings of a deleted player', () => {
  it.each([
    [
      'go to the player who received their other swings',
      'first',
      [{ playerId: 'first', strokeSide: 'backhand' }],
    ],
    ['are discarded with their other swings', null, []],
  ])('%s', async (_, newOwnerId, expectedSummaries) => {
    const devices = await connectWithGuest();
    await selectGuest(devices);
    devices.transport.setState('unreachable');
    devices.watch.recordSwing({ strokeSide: 'forehand' });
    await advanceTime();
    await devices.phone.correctionStore.getState().deletePlayer(guest.id, newOwnerId);
    await devices.restartPhone();

    await devices.reconnectLink();

    expect(getSummaries(devices)).toMatchObject(expectedSummaries);
  });
});

it("gives the first player the later swings of a guest's session that continues after Delete all data", async () => {
  const devices = await connectWithGuest();
  await selectGuest(devices);
  devices.transport.setState('unreachable');
  devices.watch.startMeasuring();
  await advanceTime();
  await devices.phone.dataStore.getState().deleteAllData();
  await advanceTime();
  devices.watch.recordSwing();

  await devices.reconnectLink();

  expect(getSummaries(devices)).toMatchObject([{ playerId: 'first' }]);
});
