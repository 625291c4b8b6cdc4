import { PROFILE_KEY } from '@/storage/storageKeys';
import { buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { CORRUPT_VALUE } from '@dev/fixtures/unreadableValues';

import { createSeededStorage, getSelectedPlayer, launchApp } from '../../__tests__/testApp';

const guest = buildPlayer();

beforeEach(() => jest.useFakeTimers());

it('has a first player without a name on a fresh install', async () => {
  expect(getSelectedPlayer(await launchApp())).toMatchObject({ id: 'first', name: null });
});

it('lists the owner of a swing after the profile is lost', async () => {
  const storage = await createSeededStorage({
    otherPlayers: [guest],
    swings: [buildSwing({ playerId: guest.id })],
  });
  storage.values.set(PROFILE_KEY, CORRUPT_VALUE);

  const { playerStore } = await launchApp({ storage });

  expect(playerStore.getState().players).toMatchObject([
    { id: 'first' },
    { id: guest.id, name: null },
  ]);
});

it('resets only the invalid field of a player', async () => {
  const storage = await createSeededStorage({ otherPlayers: [guest] });
  storage.values.set(PROFILE_KEY, storage.values.get(PROFILE_KEY)!.replace('"blue"', '7'));

  const { playerStore } = await launchApp({ storage });

  expect(playerStore.getState().players[1]).toEqual({ ...guest, color: 'gold' });
});
