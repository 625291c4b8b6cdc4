import { fireEvent, screen } from '@testing-library/react-native';

import { buildSwing } from '@dev/fixtures/builders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { getButton } from '@dev/testing/screenSteps';

// A Swipeable that has been open keeps a tap gesture that cancels its child's presses on Android.
it('does not recycle the Swipeable of a deleted row for another swing', async () => {
  const swings = Array.from({ length: 60 }, (_, swingIndex) =>
    buildSwing({
      maxSpeedKmh: 50 + swingIndex,
      startedAt: new Date(Date.UTC(2026, 2, 14, 10, swingIndex)).toISOString(),
    }),
  );
  await renderApp({ url: '/history', swings });
  const swipedRow = getButton(/^Tennis, 108/);

  fireEvent(swipedRow, 'swipeableWillOpen');
  await advanceTime(100);

  expect(screen.getByText('1 swing deleted')).toBeOnTheScreen();
  expect(swipedRow).not.toBeOnTheScreen();
});
