import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildSquadContestSeed } from '@dev/fixtures/contestBuilders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  getButton,
  getHeading,
  playMotion,
  pressAndroidBack,
  pressButton,
  selectOption,
} from '@dev/testing/screenSteps';

const HIDDEN = { includeHiddenElements: true };
const TURN_RESULT_DURATION_MS = 4000;

/** Golf is selected in the app, and the contest is in tennis with two swings in a turn. */
async function renderHandover(speedsKmh: number[][]) {
  const seed = buildSquadContestSeed(speedsKmh, { turnSwingCount: 2, isActive: true });
  const { services } = await renderApp({
    ...seed,
    player: { name: 'Coach' },
    settings: { defaultSport: 'golf' },
  });
  return services;
}

async function renderTurn(speedsKmh: number[][]) {
  const services = await renderHandover(speedsKmh);
  await pressButton('I’m ready');
  await advanceTime(500);
  return services;
}

describe('the handover', () => {
  it('names the next player', async () => {
    await renderHandover([[80, 96.4], []]);

    expect(getHeading('Leo')).toBeOnTheScreen();
  });

  it('shows the speed to beat', async () => {
    await renderHandover([[80, 96.4], []]);

    expect(screen.getByLabelText(/^To beat.+Maya, 96\.4/)).toBeOnTheScreen();
  });

  it('hides the tab bar', async () => {
    await renderHandover([[80, 96.4], []]);

    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('counts the swings that a half-finished turn still needs', async () => {
    await renderHandover([[80], []]);

    expect(screen.getByText(/^1 swing to go/)).toBeOnTheScreen();
  });

  it('returns to a skipped player after the others', async () => {
    await renderHandover([[], []]);

    await pressButton('Skip for now');
    await pressButton('Skip for now');

    expect(getHeading('Maya')).toBeOnTheScreen();
    expect(getButton('Skip this round')).toBeOnTheScreen();
  });

  it('gives the next turn to a player who joins late', async () => {
    await renderHandover([[], []]);

    await pressButton(/^Change who/);
    await selectOption('Coach, Not in this contest yet');

    expect(getHeading('Coach')).toBeOnTheScreen();
  });

  it('redoes the last turn after a confirmation', async () => {
    await renderHandover([[80, 96.4], []]);

    await pressButton('Redo last turn');
    await pressButton('Redo turn');

    expect(getHeading('Maya')).toBeOnTheScreen();
    expect(screen.getByText(/^2 swings/)).toBeOnTheScreen();
  });

  it('continues after the selected player’s handedness is corrected', async () => {
    const seed = buildSquadContestSeed([[], []], { isActive: true });
    await renderApp({ ...seed, selectedPlayerId: seed.otherPlayers[0].id });

    await pressButton(/^Change who/);
    await pressButton('Edit player, Maya');
    await selectOption(/^Left/);
    await pressButton('Done');

    expect(screen.getByText(/^3 swings.+Left-handed/)).toBeOnTheScreen();
  });

  it('opens the standings so far', async () => {
    await renderHandover([[80, 96.4], []]);

    await pressButton('Standings');

    expect(getButton(/^Place 1, Maya, 96\.4/)).toBeOnTheScreen();
  });
});

describe('a turn', () => {
  it('shows a swing with the rank that it earns', async () => {
    await playMotion(await renderTurn([[95, 96], [], [70, 71]]), TENNIS_SWING);

    expect(screen.getByLabelText(/^Swing 1, .+, Place 2$/)).toBeOnTheScreen();
  });

  it('shows the margin over the record of its own player', async () => {
    await playMotion(await renderTurn([[79.5], [95, 96]]), TENNIS_SWING);

    // TENNIS_SWING is 90 km/h, and Maya's record is 79.5 km/h.
    expect(getButton(/New record, \+10\.\d/)).toBeOnTheScreen();
  });

  it('leaves no swing toast on the next handover', async () => {
    await playMotion(await renderTurn([[80], []]), TENNIS_SWING);

    await pressButton('Continue');

    expect(screen.queryByRole('button', { name: /New record/ })).toBeNull();
  });

  it('leads to the next handover without a tap', async () => {
    await playMotion(await renderTurn([[80], []]), TENNIS_SWING);

    await advanceTime(TURN_RESULT_DURATION_MS);

    expect(getHeading('Leo')).toBeOnTheScreen();
  });
});

describe('the last turn', () => {
  beforeEach(async () => {
    await playMotion(await renderTurn([[70, 71], [60]]), TENNIS_SWING);
    await advanceTime(TURN_RESULT_DURATION_MS);
  });

  it('opens the result', () => {
    expect(getHeading('Leo wins')).toBeOnTheScreen();
  });

  it('plays the particle burst on the podium', () => {
    const podium = screen.getByTestId('podium', HIDDEN);

    expect(within(podium).getByTestId('particle-burst', HIDDEN)).toBeOnTheScreen();
  });

  it('can be redone from the result', async () => {
    await pressButton('More actions');
    await pressButton('Redo last turn');
    await pressButton('Redo turn');

    expect(getHeading('Leo')).toBeOnTheScreen();
  });
});

describe('ending early', () => {
  it('shows the result so far after a confirmation', async () => {
    await renderTurn([[80, 81], []]);

    await pressButton('End contest');
    await pressButton('End now');

    expect(getHeading('Maya wins')).toBeOnTheScreen();
    expect(screen.getByText('Ended early')).toBeOnTheScreen();
  });

  it('returns to the handover if the confirmation is cancelled', async () => {
    await renderTurn([[80, 81], []]);

    await pressButton('End contest');
    await pressButton('Keep going');

    expect(getButton('I’m ready')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('is offered by the back button', async () => {
      await renderHandover([[], []]);

      await pressAndroidBack();

      expect(getHeading('End the contest?')).toBeOnTheScreen();
    });

    it('is not offered by a back gesture during a swing', async () => {
      await playMotion(await renderTurn([[], []]), TENNIS_SWING, TENNIS_SWING.strokePeakTimesMs[0]);

      await pressAndroidBack();

      expect(screen.queryByText('End the contest?')).toBeNull();
    });
  }
});
