import { screen } from '@testing-library/react-native';

import { createWalking } from '@dev/simulator/periodicMotions';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  getHostElements,
  playMotion,
  selectTab,
  type ScreenElement,
} from '@dev/testing/screenSteps';

const TAB_TRANSITION_TIMEOUT_MS = 1000;
const WALKING = createWalking(3000);
const [PEAK_TIME_MS] = TENNIS_SWING.strokePeakTimesMs;

function getGauge() {
  return screen.getByRole('img', { name: /^Live speed, / });
}

function getLiveChart() {
  return screen.getByRole('img', { name: /last 3 seconds/ });
}

function getReading() {
  return Number(getGauge().props.accessibilityLabel.match(/\d+/)[0]);
}

/** A view receives a new props object each time that its component renders. */
async function findRenderedElements(durationMs: number, root?: ScreenElement) {
  const previousProps = new Set(getHostElements(root).map(({ props }) => props));
  await advanceTime(durationMs);
  return getHostElements(root).filter(({ props }) => !previousProps.has(props));
}

describe('the large reading', () => {
  /** Resolves to the max speed, at most 50 ms after the swing is saved. */
  async function measureSwing() {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING, PEAK_TIME_MS);
    while (services.motionSource.isPlaying() && services.haptics.playedFeedback.length === 0) {
      await advanceTime(50);
    }
    return (await readStorage(services.storage)).swings[0].maxSpeedKmh;
  }

  it('follows the speed during a swing', async () => {
    const services = await renderMeasuringApp();

    await playMotion(services, TENNIS_SWING, PEAK_TIME_MS + 20);

    expect(getReading()).toBeGreaterThan(45);
  });

  it('still holds the max speed 2.9 s after a swing', async () => {
    const maxSpeedKmh = await measureSwing();

    await advanceTime(2900);

    expect(getReading()).toBe(Math.round(maxSpeedKmh));
  });

  it('is live again 3 s after a swing', async () => {
    await measureSwing();

    await advanceTime(3000);

    expect(getReading()).toBe(0);
  });
});

describe('rendering while measuring', () => {
  it('is limited to the gauge and the live chart, with every tab mounted', async () => {
    const services = await renderMeasuringApp();
    for (const tabName of ['History', 'Progress', 'Settings', 'Measure']) await selectTab(tabName);
    await advanceTime(TAB_TRANSITION_TIMEOUT_MS);
    await playMotion(services, TENNIS_SWING, 0);

    const renderedElements = await findRenderedElements(PEAK_TIME_MS);

    const liveElements = [...getHostElements(getGauge()), ...getHostElements(getLiveChart())];
    const otherElements = renderedElements.filter((element) => !liveElements.includes(element));
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(otherElements.map(({ type }) => type)).toEqual([]);
  });

  it('updates the live chart 20 to 30 times for the 100 samples of a second', async () => {
    await playMotion(await renderMeasuringApp(), WALKING, 1000);
    const chart = getLiveChart();

    let renderCount = 0;
    for (let sampleIndex = 0; sampleIndex < 100; sampleIndex += 1) {
      if ((await findRenderedElements(10, chart)).length > 0) renderCount += 1;
    }

    expect(renderCount).toBeGreaterThanOrEqual(20);
    expect(renderCount).toBeLessThanOrEqual(30);
  });

  it('stops while Measure is hidden', async () => {
    const services = await renderMeasuringApp();
    await selectTab('Settings');
    await advanceTime(TAB_TRANSITION_TIMEOUT_MS);
    await playMotion(services, TENNIS_SWING, 0);

    const renderedElements = await findRenderedElements(PEAK_TIME_MS);

    expect(renderedElements.map(({ type }) => type)).toEqual([]);
  });
});
