// The closer a scenario's rate is to its bound, the more seeds it needs to be told apart from it.
import { createRandom } from '@dev/simulator/random';

import { hasSustainedDrop } from '../sustainedDrop';
import { drawInsights, drawSession, measureRate, type Scenario } from './randomSessions';

describe('pure noise of 4 %', () => {
  it.each<[Scenario, number]>([
    [{ sportId: 'golf', swingCount: 6, earlierSessionCount: 3 }, 20_000],
    [{ sportId: 'tennis', swingCount: 12, earlierSessionCount: 3 }, 20_000],
    [{ sportId: 'tennis', swingCount: 12, earlierSessionCount: 0 }, 5000],
    [{ sportId: 'badminton', swingCount: 12, earlierSessionCount: 3 }, 4000],
    [{ sportId: 'golf', swingCount: 30, earlierSessionCount: 3, hasBothSides: true }, 8000],
    [{ sportId: 'tennis', swingCount: 60, earlierSessionCount: 3 }, 1000],
  ])('gets an insight in at most 5 %% of sessions: %j', (scenario, seedCount) => {
    const rate = measureRate(seedCount, (seed) => drawInsights(scenario, seed).length > 0);

    expect(rate).toBeLessThanOrEqual(0.05);
  });

  it('is a sustained drop in at most 1 % of sessions of 40 swings', () => {
    const rate = measureRate(1000, (seed) => {
      const swings = drawSession({ sportId: 'golf', swingCount: 40 }, createRandom(seed));
      return swings.some((_swing, index) => hasSustainedDrop(swings.slice(0, index + 1)));
    });

    expect(rate).toBeLessThanOrEqual(0.01);
  });
});

describe('a linear fade of 12 % over twelve swings, with noise of 4 %', () => {
  function measureFadeRate(options: Omit<Scenario, 'swingCount'>, seedCount: number) {
    const scenario = { ...options, swingCount: 12, fadeRatio: 0.12 };
    return measureRate(seedCount, (seed) =>
      drawInsights(scenario, seed).some(({ kind }) => kind === 'fade'),
    );
  }

  it.each<[Omit<Scenario, 'swingCount'>, number]>([
    [{ sportId: 'golf', earlierSessionCount: 0 }, 5000],
    [{ sportId: 'golf', earlierSessionCount: 3 }, 2000],
    [{ sportId: 'tennis', earlierSessionCount: 3 }, 20_000],
    [{ sportId: 'badminton', earlierSessionCount: 0 }, 10_000],
  ])('is reported in at least 90 %% of sessions: %j', (scenario, seedCount) => {
    expect(measureFadeRate(scenario, seedCount)).toBeGreaterThanOrEqual(0.9);
  });

  // Each stroke's own mean costs information, and no history makes up for it. The t test would
  // reach 90 % only at a level of 4.4 %, which leaves too little for the other rules.
  it('is reported in at least 87 % of first sessions with mixed strokes', () => {
    const rate = measureFadeRate({ sportId: 'tennis', earlierSessionCount: 0 }, 10_000);

    expect(rate).toBeGreaterThanOrEqual(0.87);
  });
});

it('reports six unlabelled forehands, then six backhands 20 % slower, as a fade in at most 5 % of sessions', () => {
  const scenario: Scenario = {
    sportId: 'badminton',
    swingCount: 12,
    earlierSessionCount: 0,
    stepRatio: 0.2,
  };

  const rate = measureRate(2000, (seed) =>
    drawInsights(scenario, seed).some(({ kind }) => kind === 'fade'),
  );

  expect(rate).toBeLessThanOrEqual(0.05);
});
