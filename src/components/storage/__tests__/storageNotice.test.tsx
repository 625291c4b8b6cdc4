import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import { playMotion, pressButton, selectOption, selectTab } from '@dev/testing/screenSteps';
import { seedStorage } from '@dev/testing/seedStorage';

describe('after a change has failed twice', () => {
  async function selectSportOnFullDisk() {
    const { services } = await renderApp();
    services.storage.failWrites();
    await selectOption('Golf');
    await advanceTime(60_000);
    return services;
  }

  it('Measure shows a persistent notice', async () => {
    await selectSportOnFullDisk();

    expect(screen.getByText(/^Some changes aren’t saved/)).toBeOnTheScreen();
  });

  it('Retry stores the change', async () => {
    const { storage } = await selectSportOnFullDisk();
    storage.clearFaults();

    await pressButton('Retry');

    expect((await readStorage(storage.reopenStorage())).settings.defaultSport).toBe('golf');
  });
});

describe('after the history has failed to load', () => {
  async function swingWithoutHistory() {
    const storage = createFakeStorage();
    await seedStorage(storage, { swings: [buildSwing({ maxSpeedKmh: 120 })] });
    storage.failKeyListing();
    await playMotion(await renderMeasuringApp({ services: { storage } }), TENNIS_SWING);
    return storage;
  }

  it('Measure shows a persistent notice', async () => {
    await swingWithoutHistory();

    expect(screen.getByText(/^Some of your data didn’t load/)).toBeOnTheScreen();
  });

  it('Measure shows no count for the week', async () => {
    await swingWithoutHistory();

    await pressButton('Stop');

    expect(screen.getByLabelText('This week, None yet')).toBeOnTheScreen();
  });

  it.each(['History', 'Progress'])('%s offers Retry once', async (tabName) => {
    await swingWithoutHistory();

    await selectTab(tabName);

    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
  });

  it('Retry loads the record', async () => {
    const storage = await swingWithoutHistory();
    storage.clearFaults();

    await pressButton('Retry');

    expect(screen.getAllByLabelText(/^Record, 120.0/)).not.toHaveLength(0);
  });
});
