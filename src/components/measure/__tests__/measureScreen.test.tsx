import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createFakeMotionSource } from '@dev/fakes/fakeMotionSource';
import type { FakeServices } from '@dev/fakes/fakeServices';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildSwing } from '@dev/fixtures/builders';
import { createSwing } from '@dev/simulator/swings';
import { createFlick } from '@dev/simulator/transientMotions';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  getButton,
  getHeading,
  playMotion,
  pressButton,
  selectOption,
} from '@dev/testing/screenSteps';
import { seedStorage } from '@dev/testing/seedStorage';

const SWING_TOAST_NAME = /^\d+\.\d km\/h/;

describe('before Start', () => {
  const swings = [
    buildSwing({ maxSpeedKmh: 95, startedAt: '2026-03-14T10:00:00.000Z' }),
    buildSwing({ maxSpeedKmh: 80, startedAt: '2026-03-14T10:01:00.000Z' }),
  ];

  it.each(['Last swing, 80.0 km/h', 'Record, 95.0 km/h'])('shows the tile "%s"', async (label) => {
    await renderApp({ swings });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows no values from another sport', async () => {
    await renderApp({ swings });

    await selectOption('Golf');

    expect(screen.getByLabelText('Last swing, None yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Record, None yet')).toBeOnTheScreen();
  });

  it("names the gauge's markers with their speeds", async () => {
    await renderApp({ swings, player: { goalsKmh: { tennis: 100 } } });

    expect(screen.getByTestId('gauge-record-legend')).toHaveTextContent('Record95.0 km/h');
    expect(screen.getByTestId('gauge-goal-legend')).toHaveTextContent('Goal 100 km/h');
  });
});

describe('without motion sensors', () => {
  beforeEach(async () => {
    const motionSource = createFakeMotionSource();
    motionSource.setAvailable(false);
    await renderApp({ services: { motionSource } });
  });

  it('disables Start', () => {
    expect(getButton('Start')).toBeDisabled();
  });

  it('keeps the calibration banner', () => {
    expect(getButton('Calibrate')).toBeOnTheScreen();
  });

  it('shows the reason', () => {
    expect(screen.getByText('Motion sensors not available on this device')).toBeOnTheScreen();
  });
});

describe('the status line', () => {
  const announceText = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  it('announces its changes on iOS only', async () => {
    announceText.mockClear();

    await renderMeasuringApp();

    const expectedCalls = Platform.OS === 'ios' ? [['Ready — swing', { queue: true }]] : [];
    expect(announceText.mock.calls).toEqual(expectedCalls);
  });

  it('is a live region for Android', async () => {
    await renderMeasuringApp();

    expect(screen.getByText('Ready — swing')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});

describe('a saved swing of 90 km/h', () => {
  async function measureStoredSwings() {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING);
    return (await readStorage(services.storage)).swings;
  }

  it('is stored once', async () => {
    expect(await measureStoredSwings()).toHaveLength(1);
  });

  it('has a max speed within 5 km/h of the simulated speed', async () => {
    const [{ maxSpeedKmh }] = await measureStoredSwings();

    expect(maxSpeedKmh).toBeCloseTo(90, -1);
  });

  // The last two bounds are the tennis trigger threshold and the minimum duration of a swing.
  it.each([
    ['avgSpeedKmh', 0],
    ['peakAccelMs2', 20],
    ['durationMs', 150],
  ] as const)('has %s above %i', async (metricName, lowerBound) => {
    const [swing] = await measureStoredSwings();

    expect(swing[metricName]).toBeGreaterThan(lowerBound);
  });

  it('has phases that add up to its duration', async () => {
    const [{ phases, durationMs }] = await measureStoredSwings();

    expect(phases.prepMs + phases.accelMs + phases.followMs).toBe(durationMs);
  });
});

describe('a measured swing', () => {
  it('shows its max speed without a flag below the record', async () => {
    const services = await renderMeasuringApp({ swings: [buildSwing({ maxSpeedKmh: 120 })] });

    await playMotion(services, TENNIS_SWING);

    const [, measuredSwing] = (await readStorage(services.storage)).swings;
    expect(getButton(`${measuredSwing.maxSpeedKmh.toFixed(1)} km/h`)).toBeOnTheScreen();
    expect(screen.queryByText('New record')).not.toBeOnTheScreen();
  });

  it('is flagged above the record', async () => {
    const services = await renderMeasuringApp({ swings: [buildSwing({ maxSpeedKmh: 60 })] });

    await playMotion(services, TENNIS_SWING);

    expect(getButton(/km\/h, New record, \+\d+\.\d km\/h$/)).toBeOnTheScreen();
  });

  it("keeps a record's margin under the gauge", async () => {
    const services = await renderMeasuringApp({ swings: [buildSwing({ maxSpeedKmh: 60 })] });

    await playMotion(services, TENNIS_SWING);

    const [, { maxSpeedKmh }] = (await readStorage(services.storage)).swings;
    const expectedText = `New record+${(maxSpeedKmh - 60).toFixed(1)}`;
    expect(screen.getByTestId('gauge-record-legend')).toHaveTextContent(expectedText);
  });

  it('opens from its toast', async () => {
    await playMotion(await renderMeasuringApp(), TENNIS_SWING);

    await pressButton(SWING_TOAST_NAME);

    expect(getHeading('Tennis swing')).toBeOnTheScreen();
  });

  it('is marked when it reaches the goal', async () => {
    const services = await renderMeasuringApp({ player: { goalsKmh: { tennis: 80 } } });

    await playMotion(services, TENNIS_SWING);

    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  });
});

describe('a motion that does not count', () => {
  it('saves nothing for a 15 m/s² flick in golf', async () => {
    const services = await renderMeasuringApp({ settings: { defaultSport: 'golf' } });

    await playMotion(services, createFlick(15), 4000);

    expect((await readStorage(services.storage)).swings).toEqual([]);
  });

  it('asks for a firm hold above the speed cap', async () => {
    const services = await renderMeasuringApp({ settings: { defaultSport: 'tableTennis' } });

    await playMotion(services, createSwing({ sportId: 'tableTennis', speedKmh: 170 }));

    expect(screen.getByText('Swing not counted — hold the device firmly')).toBeOnTheScreen();
  });
});

describe('ending a session', () => {
  it('starts a badminton session on a switch from tennis', async () => {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING);

    await selectOption('Badminton');
    await playMotion(services, createSwing({ sportId: 'badminton', speedKmh: 100 }));
    await pressButton('Stop');

    expect((await readStorage(services.storage)).sessions).toMatchObject([
      { sportId: 'tennis', state: 'stopped' },
      { sportId: 'badminton', state: 'stopped' },
    ]);
  });

  it('offers the summary after Stop', async () => {
    await playMotion(await renderMeasuringApp(), TENNIS_SWING);

    await pressButton('Stop');
    await pressButton(/^Session summary, 1 swing/);

    expect(getHeading('Tennis session')).toBeOnTheScreen();
  });

  it('offers no summary without swings', async () => {
    await renderMeasuringApp();

    await pressButton('Stop');

    expect(screen.queryByText('Session summary')).not.toBeOnTheScreen();
  });

  it('names the background as the reason for an interruption', async () => {
    const { appLifecycle } = await renderMeasuringApp();

    await act(async () => appLifecycle.enterBackground());

    expect(screen.getByText('You left the app or a call came in.')).toBeOnTheScreen();
  });

  it('offers the summary of an interrupted session', async () => {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING);
    await act(async () => services.appLifecycle.enterBackground());

    await pressButton('Summary');

    expect(getHeading('Tennis session')).toBeOnTheScreen();
  });

  it('names stalled sensors as the reason for an interruption', async () => {
    const { motionSource } = await renderMeasuringApp();

    motionSource.setStalled(true);
    await advanceTime(600);

    expect(screen.getByText('The motion sensors stopped responding.')).toBeOnTheScreen();
  });

  it('names a 10 Hz sample rate as the reason for an interruption', async () => {
    await renderMeasuringApp({ services: { motionSource: createFakeMotionSource(10) } });

    await advanceTime(5000);

    expect(screen.getByText(/^The sensors are too slow/)).toBeOnTheScreen();
  });

  it('continues the session on Resume', async () => {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING);
    await act(async () => services.appLifecycle.enterBackground());

    await pressButton('Resume');
    await playMotion(services, TENNIS_SWING);

    expect(screen.getByLabelText('Swings, 2')).toBeOnTheScreen();
  });
});

describe('after ten minutes without a swing', () => {
  async function reachIdleTimeout({ appLifecycle }: FakeServices) {
    await act(async () => appLifecycle.enterBackground());
    jest.setSystemTime(Date.now() + 600_000);
    await act(async () => appLifecycle.enterForeground());
  }

  it('still shows the notice after 10 s', async () => {
    await reachIdleTimeout(await renderMeasuringApp());

    await advanceTime(10_000);

    expect(screen.getByText(/stopped after 10 minutes without a swing/)).toBeOnTheScreen();
  });

  it('offers the summary', async () => {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING);
    await reachIdleTimeout(services);

    await pressButton('Summary');

    expect(getHeading('Tennis session')).toBeOnTheScreen();
  });
});

describe('before the history has loaded', () => {
  async function measureSwingDuringLoad(recordKmh: number) {
    const storage = createFakeStorage();
    await seedStorage(storage, { swings: [buildSwing({ maxSpeedKmh: recordKmh })] });
    const finishLoading = storage.pauseKeyListing();
    await playMotion(await renderMeasuringApp({ services: { storage } }), TENNIS_SWING);
    return finishLoading;
  }

  it('shows the toast of a swing', async () => {
    await measureSwingDuringLoad(120);

    expect(getButton(SWING_TOAST_NAME)).toBeOnTheScreen();
  });

  it('flags no record', async () => {
    await measureSwingDuringLoad(120);

    expect(screen.queryByText('New record')).not.toBeOnTheScreen();
  });

  it('does not call the session the first of its sport', async () => {
    await measureSwingDuringLoad(120);
    await pressButton('Stop');

    await pressButton(/^Session summary/);

    expect(screen.queryByText('Your first session in this sport')).not.toBeOnTheScreen();
  });

  it('flags a true record once the history has loaded', async () => {
    const finishLoading = await measureSwingDuringLoad(60);

    finishLoading();
    await advanceTime(0);

    expect(getButton(/New record/)).toBeOnTheScreen();
  });
});
