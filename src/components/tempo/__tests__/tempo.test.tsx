import { screen } from '@testing-library/react-native';

import type { Swing } from '@/logic/models/swing';
import { createSpeedSetsPlan } from '@/logic/workouts/workoutPlans';
import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildSwing } from '@dev/fixtures/builders';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';
import { createSwing } from '@dev/simulator/swings';
import { renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp } from '@dev/testing/renderMeasuringApp';
import { playMotion } from '@dev/testing/screenSteps';

async function renderSwing(overrides: Partial<Swing>): Promise<void> {
  const swing = buildSwing({ sportId: 'golf', path: buildArcPath(), ...overrides });
  await renderApp({ url: `/swing/${swing.id}`, swings: [swing] });
}

describe('a swing', () => {
  it('shows the ratio and both durations', async () => {
    await renderSwing({ tempo: { backswingMs: 810, downswingMs: 280 } });

    expect(screen.getByText('2.9 : 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Backswing, 0.81 s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Downswing, 0.28 s')).toBeOnTheScreen();
  });

  it('gives the remedy for an unclear takeaway', async () => {
    await renderSwing({ tempo: null });

    expect(screen.getByText(/before you take the club back/)).toBeOnTheScreen();
  });

  it.each([
    ['outside golf', { sportId: 'tennis' }],
    ['if it was stored without a path analysis', { path: null }],
  ] as const)('has no tempo card %s', async (_condition, overrides) => {
    await renderSwing(overrides);

    expect(screen.queryByText('Tempo')).not.toBeOnTheScreen();
  });
});

it('shows the average and the spread on a session', async () => {
  const swings = [840, 900, 960].map((backswingMs) =>
    buildSwing({ sportId: 'golf', tempo: { backswingMs, downswingMs: 300 } }),
  );

  await renderApp({ url: `/session/${swings[0].sessionId}`, swings });

  expect(screen.getByText('3.0 : 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spread, ±0.20')).toBeOnTheScreen();
});

describe('Measure in golf', () => {
  const settings = { defaultSport: 'golf' } as const;

  it('has an empty tempo tile before the first swing', async () => {
    await renderMeasuringApp({ settings });

    expect(screen.getByLabelText('Tempo, None yet')).toBeOnTheScreen();
  });

  it('shows the last swing’s tempo', async () => {
    const services = await renderMeasuringApp({ settings });

    await playMotion(services, createSwing({ sportId: 'golf', speedKmh: 110 }));

    expect(screen.getByLabelText(/^Tempo, \d\.\d : 1$/)).toBeOnTheScreen();
  });

  it('shows the last swing’s tempo in a workout', async () => {
    const plan = createSpeedSetsPlan('golf');
    const seed = buildWorkoutSeed({ sportId: 'golf', plan, setSpeedsKmh: [[100]], isActive: true });
    const swing = { ...seed.swings[0], tempo: { backswingMs: 810, downswingMs: 280 } };

    await renderApp({ ...seed, settings, swings: [swing] });

    expect(screen.getByText('Tempo 2.9 : 1')).toBeOnTheScreen();
  });
});
