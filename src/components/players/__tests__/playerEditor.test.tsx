import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import { getHeading, playMotion, pressButton, selectOption } from '@dev/testing/screenSteps';

const maya = buildPlayer({ name: 'Maya' });
const FAMILY = {
  otherPlayers: [maya],
  swings: [buildSwing({ playerId: maya.id }), buildSwing({ playerId: maya.id })],
};

async function openEditor(name: string) {
  await pressButton(/^Switch player/);
  await pressButton(`Edit player, ${name}`);
}

async function renderEditor(name: string) {
  const { services } = await renderApp(FAMILY);
  await openEditor(name);
  return services.storage;
}

function enterName(text: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), text);
}

describe('editing a player', () => {
  it("saves the first player's name on leaving", async () => {
    const storage = await renderEditor('You');

    enterName(' Coach  Kim ');
    await pressButton('Back');

    expect((await readStorage(storage)).player.name).toBe('Coach Kim');
  });

  describe.each([
    ['', 'Enter a name.'],
    ['you', 'Another player has this name. Add an initial.'],
    ['a'.repeat(31), 'Use at most 30 characters.'],
  ])('with the invalid name %j', (text, expectedMessage) => {
    it('shows the error', async () => {
      await renderEditor('Maya');

      enterName(text);

      expect(screen.getByText(expectedMessage)).toBeVisible();
    });

    it('keeps the stored name on leaving', async () => {
      const storage = await renderEditor('Maya');
      enterName(text);

      await pressButton('Back');

      expect((await readStorage(storage)).otherPlayers).toEqual([maya]);
    });
  });

  it('announces an error on iOS, which has no live regions', async () => {
    const announceText = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
    await renderEditor('Maya');
    announceText.mockClear();

    enterName('');

    const expectedCalls = Platform.OS === 'ios' ? [['Enter a name.', { queue: true }]] : [];
    expect(announceText.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    ['Teal', { color: 'teal' }],
    ['Left', { handed: 'left' }],
  ])('saves the option %s', async (option, expectedFields) => {
    const storage = await renderEditor('Maya');

    await selectOption(option);

    expect((await readStorage(storage)).otherPlayers).toEqual([{ ...maya, ...expectedFields }]);
  });

  it("applies the selected player's handedness to a running measurement", async () => {
    const services = await renderMeasuringApp();
    await openEditor('You');

    await selectOption('Left');
    await playMotion(services, TENNIS_SWING);

    expect((await readStorage(services.storage)).swings).toMatchObject([
      { strokeSideBasis: 'left' },
    ]);
  });
});

describe('deleting a player', () => {
  it('is not offered for the first player', async () => {
    await renderEditor('You');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('shows the count of swings to be deleted', async () => {
    await renderEditor('Maya');

    await pressButton('Delete');

    expect(screen.getByText(/^2 swings will be deleted too/)).toBeOnTheScreen();
  });

  it('removes the player and the swings from storage', async () => {
    const storage = await renderEditor('Maya');

    await pressButton('Delete');
    await pressButton('Delete player and swings');

    expect(await readStorage(storage)).toMatchObject({ otherPlayers: [], swings: [] });
  });

  it('closes the editor', async () => {
    await renderEditor('Maya');

    await pressButton('Delete');
    await pressButton('Delete player and swings');

    expect(getHeading('Measure')).toBeVisible();
  });

  it('moves the swings to the chosen player instead', async () => {
    const storage = await renderEditor('Maya');
    await pressButton('Delete');

    await pressButton('Move swings to another player');
    await selectOption(/^You/);
    await pressButton('Move swings, delete player');

    expect(await readStorage(storage)).toMatchObject({
      otherPlayers: [],
      swings: [{ playerId: FIRST_PLAYER_ID }, { playerId: FIRST_PLAYER_ID }],
    });
  });

  it("returns to the sheet's first page on Android's back button", async () => {
    await renderEditor('Maya');
    await pressButton('Delete');
    await pressButton('Move swings to another player');

    fireEvent(getHeading('Delete this player?'), 'requestClose');

    expect(screen.getByText('Delete player and swings')).toBeOnTheScreen();
  });
});
