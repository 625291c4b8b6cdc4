import { fireEvent, screen } from '@testing-library/react-native';

import { createDemoPlayers } from '@dev/demo/demoPlayers';
import { buildId, buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  getButton,
  getHeading,
  playMotion,
  pressButton,
  selectOption,
} from '@dev/testing/screenSteps';

const maya = buildPlayer({ name: 'Maya' });
const FAMILY = {
  otherPlayers: [maya],
  swings: [
    buildSwing({ maxSpeedKmh: 131.5 }),
    buildSwing({ maxSpeedKmh: 64.5, playerId: maya.id, sessionId: buildId('maya') }),
  ],
};

async function switchToMaya() {
  await pressButton(/^Switch player/);
  await selectOption(/^Maya/);
}

async function openAddSheet() {
  await pressButton(/^Switch player/);
  await pressButton('Add players');
}

async function enterNames(text: string) {
  await openAddSheet();
  fireEvent.changeText(screen.getByLabelText('Names'), text);
}

describe('switching', () => {
  it('shows no name while there is only one player', async () => {
    await renderApp();

    expect(getHeading('Measure')).toBeVisible();
    expect(screen.queryByText('You')).toBeNull();
  });

  it.each(['/', '/history', '/progress'])(
    "shows only the selected player's speeds on %s",
    async (url) => {
      await renderApp({ ...FAMILY, url });

      await switchToMaya();

      expect(screen.getAllByText(/64\.5/).length).toBeGreaterThan(0);
      expect(screen.queryByText(/131\.5/)).toBeNull();
    },
  );

  it('saves the next swing for the selected player', async () => {
    const services = await renderMeasuringApp({ otherPlayers: [maya] });

    await switchToMaya();
    await playMotion(services, TENNIS_SWING);

    expect((await readStorage(services.storage)).swings).toMatchObject([{ playerId: maya.id }]);
  });

  it('names the player in the toast of their own record', async () => {
    const services = await renderMeasuringApp({ ...FAMILY, selectedPlayerId: maya.id });

    await playMotion(services, TENNIS_SWING);

    expect(getButton(/New record.*Maya$/)).toBeOnTheScreen();
  });

  it('lists a player without a name by number', async () => {
    await renderApp({ swings: [buildSwing({ playerId: buildId('unlisted') })] });

    await pressButton(/^Switch player/);

    expect(screen.getByText('Player 2')).toBeOnTheScreen();
  });

  it('searches a long list', async () => {
    await renderApp({ otherPlayers: createDemoPlayers(11) });
    await pressButton(/^Switch player/);

    fireEvent.changeText(screen.getByLabelText('Search players'), 'tomas');

    expect(screen.getByRole('radio', { name: /-handed$/ })).toHaveTextContent(/Tomás/);
  });
});

describe('adding', () => {
  it('stores and selects one player, with their handedness', async () => {
    const { services } = await renderApp();
    await enterNames('Leo');

    await selectOption('Left');
    await pressButton('Add player');

    const { otherPlayers, selectedPlayerId } = await readStorage(services.storage);
    expect(otherPlayers).toMatchObject([{ id: selectedPlayerId, name: 'Leo', handed: 'left' }]);
  });

  it('flags duplicate names', async () => {
    await renderApp(FAMILY);

    await enterNames('maya, Leo, LEO');

    expect(screen.getByText('Already a player')).toBeOnTheScreen();
    expect(screen.getByText('Repeated in this list')).toBeOnTheScreen();
  });

  it('stores the new names of a pasted list', async () => {
    const { services } = await renderApp(FAMILY);
    await enterNames('1. Leo\n2. maya\n3. Noor');

    await pressButton('Add 2 players');

    const { otherPlayers } = await readStorage(services.storage);
    expect(otherPlayers.map((player) => player.name)).toEqual(['Maya', 'Leo', 'Noor']);
  });

  it('keeps the typed names when the sheet is closed', async () => {
    await renderApp();
    await enterNames('Leo');

    await pressButton('Close');
    await openAddSheet();

    expect(screen.getByLabelText('Names')).toHaveDisplayValue('Leo');
  });

  it('rejects a list that exceeds the limit', async () => {
    await renderApp({ otherPlayers: createDemoPlayers(198) });

    await enterNames('Zoë, Ravi, Jean-Luc');

    expect(
      screen.getByText('The limit is 200 players. Remove 2 names from the list.'),
    ).toBeOnTheScreen();
    expect(getButton('Add 3 players')).toBeDisabled();
  });
});
