import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import type { Swing } from '@/logic/models/swing';
import { buildId, buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { renderApp } from '@dev/testing/renderApp';
import { getTimestampDaysAgo, resetClock } from '@dev/testing/testClock';

const url = `/session/${buildId('session0')}`;

/** Builds 24 swings of one session. */
function buildSwings(getFields: (swingIndex: number) => Partial<Swing>, daysAgo = 0) {
  return range(24).map((swingIndex) =>
    buildSwing({
      sessionId: buildId(`session${daysAgo}`),
      startedAt: getTimestampDaysAgo(daysAgo, swingIndex),
      ...getFields(swingIndex),
    }),
  );
}

function buildTempoSwings(backswingMs: number, daysAgo = 0) {
  return buildSwings(
    () => ({ sportId: 'golf', tempo: { backswingMs, downswingMs: 300 } }),
    daysAgo,
  );
}

function buildSpreadSwings(spreadKmh: number, daysAgo = 0) {
  return buildSwings((index) => ({ maxSpeedKmh: 100 + spreadKmh * (-1) ** index }), daysAgo);
}

beforeEach(resetClock);

it.each([
  [
    'It fell by about 12% over 24 swings.',
    'Try longer rests, or stop a little sooner.',
    buildSwings((index) => ({ maxSpeedKmh: 100 - (12 * index) / 23 })),
  ],
  [
    'Your first 3 swings were 15% slower than the next ones.',
    'Try a longer warm-up.',
    buildSwings((index) => ({ maxSpeedKmh: index < 3 ? 85 : 100 })),
  ],
  [
    'Your backhand was 20% slower than your forehand.',
    'Try starting with the slower stroke, while you’re fresh.',
    buildSwings((index) =>
      index < 12
        ? { strokeSide: 'forehand', maxSpeedKmh: 100 }
        : { strokeSide: 'backhand', maxSpeedKmh: 80 },
    ),
  ],
  [
    'Your wrist gave 10.0 km/h more on your fastest swings than on your slowest.',
    'Try a relaxed wrist, with a firm grip.',
    buildSpreadSwings(5).map((swing) => ({ ...swing, handSpeedAtPeakKmh: 30 })),
  ],
  [
    'Your speed varied by 1.0% from swing to swing, against your usual 4.1%.',
    'Try the same routine next time.',
    [...buildSpreadSwings(4, 1), ...buildSpreadSwings(1)],
  ],
  [
    'Your tempo was 2.4 : 1, against your usual 3.0 : 1.',
    'Try giving your backswing more time.',
    [...buildTempoSwings(900, 1), ...buildTempoSwings(720)],
  ],
])('shows "%s" with its tip', async (finding, tip, swings) => {
  await renderApp({ url, swings });

  expect(screen.getByText(finding)).toBeOnTheScreen();
  expect(screen.getByText(tip)).toBeOnTheScreen();
});

it('does not compare a session with the history of another player', async () => {
  const player = buildPlayer();
  const otherSwings = buildTempoSwings(900, 1).map((swing) => ({ ...swing, playerId: player.id }));

  await renderApp({
    url,
    otherPlayers: [player],
    swings: [...otherSwings, ...buildTempoSwings(720)],
  });

  expect(screen.queryByTestId('insight')).toBeNull();
});
