import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createSpeedSetsPlan } from '@/logic/workouts/workoutPlans';
import { buildSquadContestSeed } from '@dev/fixtures/contestBuilders';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';
import { createWalking } from '@dev/simulator/periodicMotions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  getButton,
  getHeading,
  playMotion,
  pressAndroidBack,
  pressButton,
  selectTab,
  type ScreenElement,
} from '@dev/testing/screenSteps';

const [PEAK_TIME_MS] = TENNIS_SWING.strokePeakTimesMs;

function buildTouchEvent(touchCount: number) {
  const touches = Array.from({ length: touchCount }, () => ({ pageX: 0, pageY: 0 }));
  return { persist() {}, currentTarget: { measure() {} }, nativeEvent: { touches } };
}

/** Emits the events in React Native's order: the responder's first, then the bubbling one. */
function startTouch(control: ScreenElement, touchCount = 1) {
  fireEvent(control, 'responderGrant', buildTouchEvent(touchCount));
  fireEvent(control, 'touchStart', buildTouchEvent(touchCount));
}

async function endTouch(control: ScreenElement) {
  fireEvent(control, 'responderRelease', buildTouchEvent(0));
  await advanceTime(0);
}

async function touchControl(control: ScreenElement, { durationMs = 80, touchCount = 1 } = {}) {
  startTouch(control, touchCount);
  await advanceTime(durationMs);
  await endTouch(control);
}

describe.each([
  { role: 'button', name: 'Stop', activatedState: { name: 'Start' } },
  { role: 'radio', name: 'Golf', activatedState: { name: 'Golf', checked: true } },
  { role: 'tab', name: 'History', activatedState: { name: 'History', selected: true } },
])('while measuring, the $role $name', ({ role, name, activatedState }) => {
  it('accepts one tap while the player walks', async () => {
    await playMotion(await renderMeasuringApp(), createWalking(3000), 1500);

    await touchControl(screen.getByRole(role, { name }));

    expect(screen.getByRole(role, activatedState)).toBeOnTheScreen();
  });

  it('ignores a press longer than 500 ms', async () => {
    await renderMeasuringApp();

    await touchControl(screen.getByRole(role, { name }), { durationMs: 510 });

    expect(screen.queryByRole(role, activatedState)).not.toBeOnTheScreen();
  });

  it('ignores a tap while another finger is on the screen', async () => {
    await renderMeasuringApp();

    await touchControl(screen.getByRole(role, { name }), { touchCount: 2 });

    expect(screen.queryByRole(role, activatedState)).not.toBeOnTheScreen();
  });

  it('ignores a tap during a swing', async () => {
    await playMotion(await renderMeasuringApp(), TENNIS_SWING, PEAK_TIME_MS);

    await touchControl(screen.getByRole(role, { name }));

    expect(screen.queryByRole(role, activatedState)).not.toBeOnTheScreen();
  });
});

describe('while measuring', () => {
  it('ignores a press that a second finger joins elsewhere', async () => {
    await renderMeasuringApp();
    startTouch(getButton('Stop'));
    await advanceTime(40);

    fireEvent(getHeading('Measure'), 'touchStart', buildTouchEvent(2));
    await endTouch(getButton('Stop'));

    expect(getButton('Stop')).toBeOnTheScreen();
  });

  it('accepts a tap that follows an ignored grip', async () => {
    await renderMeasuringApp();
    await touchControl(getButton('Stop'), { durationMs: 2000, touchCount: 3 });

    await touchControl(getButton('Stop'));

    expect(getButton('Start')).toBeOnTheScreen();
  });

  it('accepts a screen reader after a touch was cancelled', async () => {
    await renderMeasuringApp();
    startTouch(getButton('Stop'));
    fireEvent(getButton('Stop'), 'responderTerminate', buildTouchEvent(0));
    await advanceTime(1000);

    await pressButton('Stop');

    expect(getButton('Start')).toBeOnTheScreen();
  });

  it('opens the swing on one tap of its toast', async () => {
    await playMotion(await renderMeasuringApp(), TENNIS_SWING);

    await touchControl(getButton(/New record/));

    expect(getHeading('Tennis swing')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('ignores the back gesture during a swing', async () => {
      const services = await renderMeasuringApp();
      await selectTab('History');
      await playMotion(services, TENNIS_SWING, PEAK_TIME_MS);

      await pressAndroidBack();

      expect(getHeading('History')).toBeOnTheScreen();
    });

    it('accepts the back gesture between swings', async () => {
      await renderMeasuringApp();
      await selectTab('History');

      await pressAndroidBack();

      expect(getHeading('Measure')).toBeOnTheScreen();
    });
  }
});

it('ignores a grip during the rest of a workout', async () => {
  const plan = createSpeedSetsPlan('tennis');
  const setSpeedsKmh = [Array<number>(plan.sets[0].swingCount).fill(80)];
  await renderApp(buildWorkoutSeed({ plan, setSpeedsKmh, isActive: true }));
  await pressButton('Resume');

  await touchControl(getButton('Skip rest'), { durationMs: 2000, touchCount: 2 });

  expect(getButton('Skip rest')).toBeOnTheScreen();
});

it('ignores a grip at the handover of a restored contest, whose sensors are off', async () => {
  await renderApp(buildSquadContestSeed([[], []], { isActive: true }));

  await touchControl(getButton('Skip for now'), { durationMs: 2000, touchCount: 2 });

  expect(getHeading('Maya')).toBeOnTheScreen();
});

it('accepts a long press with two fingers when not measuring', async () => {
  await renderApp();

  await touchControl(getButton('Start'), { durationMs: 2000, touchCount: 2 });

  expect(getButton('Stop')).toBeOnTheScreen();
});
