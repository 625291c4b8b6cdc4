import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/logic/timeUnits';
import { buildSwing } from '@dev/fixtures/builders';
import { createSwing } from '@dev/simulator/swings';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import { playMotion } from '@dev/testing/screenSteps';

function buildPastSwing(elapsedDayCount: number, maxSpeedKmh = 60) {
  const startedAt = new Date(Date.now() - elapsedDayCount * MS_PER_DAY).toISOString();
  return buildSwing({ startedAt, maxSpeedKmh });
}

function formatSpeed(speedKmh: number) {
  return `${(Math.round(speedKmh * 10) / 10).toFixed(1)} km/h`;
}

describe('before Start', () => {
  it('counts the swings of this week only', async () => {
    await renderApp({ swings: [buildPastSwing(7), buildPastSwing(0), buildPastSwing(0)] });

    expect(screen.getByLabelText('This week, 2 swings')).toBeOnTheScreen();
  });

  it("charts the sport's last eight swings, oldest first", async () => {
    const speedsKmh = [71, 72, 73, 74, 75, 76, 77, 78, 79];
    const swings = speedsKmh.map((speedKmh, index) => buildPastSwing(9 - index, speedKmh));

    await renderApp({ swings });

    const expectedSpeeds = speedsKmh.slice(1).map(formatSpeed).join(', ');
    expect(screen.getByLabelText(`Recent swings, ${expectedSpeeds}`)).toBeOnTheScreen();
  });
});

describe('while measuring', () => {
  /** Resolves to the max speeds of two swings that follow an earlier session. */
  async function measureTwoSwings() {
    const services = await renderMeasuringApp({ swings: [buildPastSwing(1)] });
    await playMotion(services, TENNIS_SWING);
    await playMotion(services, createSwing({ sportId: 'tennis', speedKmh: 80 }));
    const { swings } = await readStorage(services.storage);
    return swings.slice(1).map((swing) => swing.maxSpeedKmh);
  }

  it("averages the session's swings", async () => {
    const [firstKmh, secondKmh] = await measureTwoSwings();

    const expectedSpeed = formatSpeed((firstKmh + secondKmh) / 2);
    expect(screen.getByLabelText(`Average, ${expectedSpeed}`)).toBeOnTheScreen();
  });

  it("counts the session's swings", async () => {
    await measureTwoSwings();

    expect(screen.getByLabelText('Swings, 2')).toBeOnTheScreen();
  });

  it("charts the session's swings", async () => {
    const speedsKmh = await measureTwoSwings();

    const expectedSpeeds = speedsKmh.map(formatSpeed).join(', ');
    expect(screen.getByLabelText(`Recent swings, ${expectedSpeeds}`)).toBeOnTheScreen();
  });
});
