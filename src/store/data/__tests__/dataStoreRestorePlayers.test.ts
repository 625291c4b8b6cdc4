import { buildPlayer, buildSwing } from '@dev/fixtures/builders';

import {
  createBackupText,
  launchApp,
  launchSeededApp,
  readSharedFile,
  relaunchApp,
  restoreBackup,
  type TestApp,
} from '../../__tests__/testApp';

const guest = buildPlayer({ name: 'Guest' });
const backupSwing = buildSwing();

let backupText: string;

function getNames({ playerStore }: TestApp) {
  return playerStore.getState().players.map(({ name }) => name);
}

function getOwnerName(app: TestApp, swingId: string) {
  const swing = app.swingStore.getState().summaries.find(({ id }) => id === swingId);
  return app.playerStore.getState().players.find(({ id }) => id === swing?.playerId)?.name;
}

function launchOtherPhone() {
  return launchSeededApp({ player: { name: 'Coach' }, swings: [buildSwing()] });
}

beforeAll(async () => {
  jest.useFakeTimers();
  backupText = await createBackupText({
    player: { name: 'Owner' },
    otherPlayers: [guest],
    swings: [backupSwing, buildSwing({ playerId: guest.id })],
  });
});

it('replaces a first player without swings, without a question', async () => {
  const app = await launchApp();

  await restoreBackup(app, backupText, 'cancel');

  expect(getNames(app)).toEqual(['Owner', 'Guest']);
});

it("does not ask about the phone's own backup", async () => {
  const app = await launchOtherPhone();
  await app.dataStore.getState().exportBackup();

  const result = await restoreBackup(await relaunchApp(app), readSharedFile(app), 'cancel');

  expect(result.outcome).toBe('restored');
});

describe('a backup with an unknown first player, on a phone with swings', () => {
  it('joins the first player if it is the same person', async () => {
    const app = await launchOtherPhone();

    await restoreBackup(app, backupText, 'samePerson');

    expect(getOwnerName(app, backupSwing.id)).toBe('Coach');
  });

  it('adds a player if it is another person', async () => {
    const app = await launchOtherPhone();

    await restoreBackup(app, backupText, 'otherPerson');

    expect(getOwnerName(app, backupSwing.id)).toBe('Owner');
  });

  it('writes nothing if the question is cancelled', async () => {
    const app = await launchOtherPhone();
    const expectedValues = new Map(app.storage.values);

    await restoreBackup(app, backupText, 'cancel');

    expect(app.storage.values).toEqual(expectedValues);
  });

  it.each(['samePerson', 'otherPerson'] as const)('remembers the answer %s', async (answer) => {
    const app = await launchOtherPhone();
    await restoreBackup(app, backupText, answer);

    const result = await restoreBackup(await relaunchApp(app), backupText, 'cancel');

    expect(result).toMatchObject({ addedCount: 0, existingCount: 2 });
  });

  it('returns an added player to the first player of their own phone', async () => {
    const ownPhone = await launchApp();
    const otherPhone = await launchOtherPhone();
    await restoreBackup(ownPhone, backupText);
    await restoreBackup(otherPhone, backupText, 'otherPerson');
    await otherPhone.dataStore.getState().exportBackup();

    await restoreBackup(ownPhone, readSharedFile(otherPhone), 'otherPerson');

    expect(getNames(ownPhone)).toEqual(['Owner', 'Guest', 'Coach']);
  });
});
