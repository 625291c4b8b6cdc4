import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Swing } from '@/logic/models/swing';
import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import {
  captureSharedView,
  emitLayoutEvents,
  getButton,
  pressButton,
  pressControl,
  selectOption,
} from '@dev/testing/screenSteps';
import type { StorageSeed } from '@dev/testing/seedStorage';

const path = buildArcPath();
const swing = buildSwing({ path, maxSpeedKmh: 80 });
const url = `/swing/${swing.id}`;

async function renderPathView(seed: StorageSeed = {}): Promise<void> {
  await renderApp({ url, swings: [swing], ...seed });
  await selectOption('Path');
  emitLayoutEvents();
}

function buildRecord(overrides: Partial<Swing> = {}): Swing {
  return buildSwing({ path: buildArcPath(30), maxSpeedKmh: 95, ...overrides });
}

function getShadowData(): string {
  return screen.getByTestId('path-shadow').props.d;
}

describe('the Path segment', () => {
  it('leaves the acceleration curve selected at first', async () => {
    await renderApp({ url, swings: [swing] });

    expect(screen.getByRole('radio', { name: 'Acceleration' })).toBeChecked();
  });

  it('is absent from a swing that was stored without a path analysis', async () => {
    await renderApp({ url, swings: [{ ...swing, path: null }] });

    expect(screen.queryByRole('radio', { name: 'Path' })).not.toBeOnTheScreen();
  });

  it.each([
    ['shortLeadIn', /Hold still for a second/],
    ['sensorLimit', /easier swing/],
    ['poorFit', /Stand still/],
  ] as const)('gives the remedy for a path omitted as %s', async (pathOmissionReason, remedy) => {
    await renderPathView({ swings: [{ ...swing, path: null, pathOmissionReason }] });

    expect(screen.getByText(remedy)).toBeOnTheScreen();
  });
});

// `buildArcPath()` has a tilt of 54°, a length of 1.53 m and a hand speed of 25.2 km/h.
describe('the figures', () => {
  it.each([
    ['kmh', ['Plane tilt, 54°', 'Hand path, 1.5 m', 'Hand speed, 25.2 km/h']],
    ['mph', ['Plane tilt, 54°', 'Hand path, 5.0 ft', 'Hand speed, 15.7 mph']],
  ] as const)('follow the unit %s', async (unit, expectedLabels) => {
    await renderPathView({ settings: { unit } });

    for (const label of expectedLabels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('are in the spoken summary', async () => {
    await renderPathView();

    expect(screen.getByRole('img', { name: /1\.5\sm.*54°.*25\.2\skm\/h/ })).toBeOnTheScreen();
  });
});

it('projects the scene again for the next viewpoint', async () => {
  await renderPathView();
  const faceOnShadowData = getShadowData();

  await pressButton('View, Face on');
  await advanceTime(300);

  expect(getButton('View, Down the line')).toBeOnTheScreen();
  expect(getShadowData()).not.toBe(faceOnShadowData);
});

// The path lasts 0.70 s, and its speed peaks after 0.54 s.
describe('the replay', () => {
  it('starts paused at peak speed', async () => {
    await renderPathView();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /Forward swing, 0\.54/,
    });
  });

  it('moves by a tenth for a screen reader', async () => {
    await renderPathView();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /Follow-through, 0\.61/,
    });
  });
});

describe('the record overlay', () => {
  const otherPlayer = buildPlayer();

  it('draws the record’s path on request', async () => {
    await renderPathView({ swings: [swing, buildRecord()] });

    await pressControl('switch', 'Compare with the record');

    expect(screen.getByTestId('path-reference')).toBeOnTheScreen();
  });

  it.each([
    ['has no path', { path: null }],
    ['is another player’s', { playerId: otherPlayer.id }],
  ])('is not offered if the faster swing %s', async (_condition, overrides) => {
    await renderPathView({ swings: [swing, buildRecord(overrides)], otherPlayers: [otherPlayer] });

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe('the share card', () => {
  it('shows the path', async () => {
    const { services } = await renderApp({ url, swings: [swing] });

    const card = await captureSharedView(services, 'Share');
    emitLayoutEvents();

    expect(within(card).getByTestId('path-shadow')).toBeOnTheScreen();
  });

  it('omits the path when the speed curve is selected', async () => {
    await renderApp({ url, swings: [swing] });
    await pressButton('Share');

    await selectOption('Speed curve');
    emitLayoutEvents();

    expect(screen.queryByTestId('path-shadow')).not.toBeOnTheScreen();
  });
});
