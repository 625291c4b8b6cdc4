import { act, screen } from '@testing-library/react-native';

import type { WorkoutError } from '@/logic/watch/linkState';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import { getButton, playMotion, pressButton, selectOption } from '@dev/testing/screenSteps';
import { createFakeWatch } from '@dev/watch/fakeWatch';

const EXCHANGE_DURATION_MS = 200;

/** Longer than a simulated swing with its backswing and return. */
const SWING_DURATION_MS = 4000;

async function renderPairedApp() {
  const fakeWatch = createFakeWatch();
  const { services } = await renderApp({
    services: { watchLink: fakeWatch.phoneLink },
    settings: { unit: 'kmh' },
  });
  fakeWatch.setAutoplayEnabled(false);
  fakeWatch.setTransportState('reachable');
  await advanceTime(EXCHANGE_DURATION_MS);

  async function startOnWatch() {
    act(() => fakeWatch.stateStore.getState().controller?.startMeasuring());
    await advanceTime(EXCHANGE_DURATION_MS);
  }

  return { fakeWatch, services, startOnWatch };
}

describe('without a paired watch', () => {
  it('explains from Measure that pairing is not available yet', async () => {
    await renderApp();

    await selectOption('Watch: Not paired');

    expect(screen.getByText(/Watch pairing is not available yet/)).toBeOnTheScreen();
  });

  it('explains from Settings that pairing is not available yet', async () => {
    await renderApp({ url: '/settings' });

    await pressButton('Watch, Not paired');

    expect(screen.getByText(/Watch pairing is not available yet/)).toBeOnTheScreen();
  });

  it('keeps the phone as the source when Watch is chosen', async () => {
    await renderApp();

    await selectOption('Watch: Not paired');
    await pressButton('Done');

    expect(screen.getByRole('radio', { name: 'Phone' })).toBeChecked();
  });
});

describe('with a paired watch', () => {
  it('shows Connected', async () => {
    await renderPairedApp();

    expect(screen.getByRole('radio', { name: 'Watch: Connected' })).toBeOnTheScreen();
  });

  it('shows Not connected and the last contact after 6 s of silence', async () => {
    const { fakeWatch } = await renderPairedApp();
    await selectOption('Watch: Connected');
    fakeWatch.setTransportState('unreachable');
    await advanceTime(6000);

    await selectOption('Watch: Not connected');

    expect(screen.getByText(/^Last contact: Today/)).toBeOnTheScreen();
  });

  it("starts the watch, and not the phone's sensors, when the source is Watch", async () => {
    const { services } = await renderPairedApp();
    await selectOption('Watch: Connected');

    await pressButton('Start');
    await advanceTime(EXCHANGE_DURATION_MS);

    expect(getButton('Stop')).toBeOnTheScreen();
    expect(services.motionSource.getListenerCount()).toBe(0);
  });

  it('switches the source to Watch when the watch starts', async () => {
    const { startOnWatch } = await renderPairedApp();

    await startOnWatch();

    expect(screen.getByRole('radio', { name: 'Watch: Connected' })).toBeChecked();
  });

  it('saves a 90 km/h swing sampled at 50 Hz during a 4 s outage, to within 10 %', async () => {
    const { fakeWatch, services, startOnWatch } = await renderPairedApp();
    await startOnWatch();
    fakeWatch.setTransportState('unreachable');
    fakeWatch.playSwing(90);
    await advanceTime(SWING_DURATION_MS);

    fakeWatch.setTransportState('reachable');
    await advanceTime(2000);

    const { swings } = await readStorage(services.storage);
    expect(swings).toHaveLength(1);
    expect(Math.abs(swings[0].maxSpeedKmh - 90)).toBeLessThan(9);
  });
});

describe.each<[WorkoutError, RegExp, RegExp]>([
  ['workoutPermissionDenied', /needs the Workouts permission/, /Turn on Workouts for Velarc/],
  ['otherWorkoutActive', /Another workout is running/, /End the other workout/],
])('when %s blocks Start on the watch', (error, expectedMessage, expectedStep) => {
  async function blockStart() {
    const { fakeWatch, startOnWatch } = await renderPairedApp();
    fakeWatch.setWorkoutError(error);
    await startOnWatch();
  }

  it('shows the message on Measure and stays connected', async () => {
    await blockStart();

    await advanceTime(10_000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Watch: Connected' })).toBeOnTheScreen();
  });

  it('opens the steps that fix it', async () => {
    await blockStart();

    await pressButton('How to fix');

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });
});

describe('measuring on the phone while Start is blocked on the watch', () => {
  async function startOnPhone() {
    const { fakeWatch, services, startOnWatch } = await renderPairedApp();
    fakeWatch.setWorkoutError('workoutPermissionDenied');
    await startOnWatch();
    await pressButton('Start');
    await advanceTime(EXCHANGE_DURATION_MS);
    return services;
  }

  it('names the reason for an interruption', async () => {
    const { appLifecycle } = await startOnPhone();

    await act(async () => appLifecycle.enterBackground());

    expect(screen.getByText('You left the app or a call came in.')).toBeOnTheScreen();
  });

  it('offers the summary after Stop', async () => {
    await playMotion(await startOnPhone(), TENNIS_SWING);

    await pressButton('Stop');

    expect(getButton(/^Session summary, 1 swing/)).toBeOnTheScreen();
  });

  it("shows the watch's message again after Stop", async () => {
    await playMotion(await startOnPhone(), TENNIS_SWING);

    await pressButton('Stop');

    expect(screen.getByText(/needs the Workouts permission/)).toBeOnTheScreen();
  });
});
