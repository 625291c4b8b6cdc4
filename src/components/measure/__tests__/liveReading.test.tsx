import { screen } from '@testing-library/react-native';

import { createFakeLocale } from '@dev/fakes/fakeLocale';
import { createWalking } from '@dev/simulator/periodicMotions';
import { createSwing } from '@dev/simulator/swings';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  emitLayoutEvents,
  getHostElements,
  playMotion,
  pressButton,
  selectOption,
  selectTab,
  type ScreenElement,
} from '@dev/testing/screenSteps';

const TAB_TRANSITION_TIMEOUT_MS = 1000;
const WALKING = createWalking(3000);
const [PEAK_TIME_MS] = TENNIS_SWING.strokePeakTimesMs;

function getGauge() {
  return screen.getByRole('img', { name: /^(Live speed|Last swing), / });
}

function getLiveChart() {
  return screen.getByRole('img', { name: /last 3 seconds/ });
}

function getReading() {
  return Number(getGauge().props.accessibilityLabel.match(/\d+/)[0]);
}

function isSvgElement({ type }: ScreenElement) {
  return String(type).startsWith('RNSVG');
}

/** A view receives a new props object each time that its component renders. */
async function findRenderedElements(durationMs: number, root?: ScreenElement) {
  const previousProps = new Set(getHostElements(root).map(({ props }) => props));
  await advanceTime(durationMs);
  return getHostElements(root).filter(({ props }) => !previousProps.has(props));
}

describe('the large reading', () => {
  /** Resolves to the expected label of the held result, at most 50 ms after the swing is saved. */
  async function measureSwing() {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING, PEAK_TIME_MS);
    while (services.motionSource.isPlaying() && services.haptics.playedFeedback.length === 0) {
      await advanceTime(50);
    }
    const [{ maxSpeedKmh }] = (await readStorage(services.storage)).swings;
    return { services, expectedLabel: `Last swing, ${maxSpeedKmh.toFixed(1)} km/h` };
  }

  it('follows the speed during a swing', async () => {
    const services = await renderMeasuringApp();

    await playMotion(services, TENNIS_SWING, PEAK_TIME_MS + 20);

    expect(getReading()).toBeGreaterThan(45);
  });

  it('shows the max speed as soon as the swing is saved', async () => {
    const { expectedLabel } = await measureSwing();

    expect(getGauge()).toHaveAccessibleName(expectedLabel);
  });

  it('holds the result while the player walks', async () => {
    const { services, expectedLabel } = await measureSwing();
    await advanceTime(TENNIS_SWING.durationMs);

    await playMotion(services, WALKING, 2000);

    expect(getGauge()).toHaveAccessibleName(expectedLabel);
  });

  it('is live again during the next stroke', async () => {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING);

    await playMotion(services, TENNIS_SWING, PEAK_TIME_MS + 20);

    expect(getGauge()).toHaveAccessibleName(/^Live speed/);
  });

  it('returns to the result after a discarded stroke', async () => {
    const { services, expectedLabel } = await measureSwing();
    const implausibleSwing = createSwing({ sportId: 'tennis', speedKmh: 340 });

    await playMotion(
      services,
      implausibleSwing,
      TENNIS_SWING.durationMs + implausibleSwing.durationMs,
    );

    expect(getGauge()).toHaveAccessibleName(expectedLabel);
  });

  it('holds the result after Stop', async () => {
    const { expectedLabel } = await measureSwing();

    await pressButton('Stop');

    expect(getGauge()).toHaveAccessibleName(expectedLabel);
  });

  it('shows no result from another sport', async () => {
    await measureSwing();

    await selectOption('Golf');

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

  it('redraws no SVG of the gauge during a stroke', async () => {
    await playMotion(await renderMeasuringApp(), TENNIS_SWING, 0);
    const gauge = getGauge();

    const renderedElements = await findRenderedElements(PEAK_TIME_MS, gauge);

    expect(getHostElements(gauge).some(isSvgElement)).toBe(true);
    expect(renderedElements.some(isSvgElement)).toBe(false);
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

it.each(['ar-EG', 'fa-IR'])(
  'shows a dash instead of the dot-shaped zero of %s',
  async (languageTag) => {
    await renderApp({ services: { locale: createFakeLocale({ languageTags: [languageTag] }) } });
    emitLayoutEvents();

    expect(screen.getByTestId('empty-reading')).toHaveTextContent('–');
  },
);
