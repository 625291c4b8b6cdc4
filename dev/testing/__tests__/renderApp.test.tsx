import { fireEvent, screen } from '@testing-library/react-native';

import { recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';

import { advanceTime, renderApp } from '../renderApp';

it('resolves with the Measure screen rendered', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('delivers played samples as the fake timers advance', async () => {
  const { services } = await renderApp();
  const swing = createSwing({ sportId: 'tennis' });
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));

  services.motionSource.playSamples(recordMotion(swing));
  await advanceTime(swing.durationMs);

  expect(services.haptics.playedFeedback).toHaveLength(1);
});
