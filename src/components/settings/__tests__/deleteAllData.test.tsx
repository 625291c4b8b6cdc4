import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fakeServices';
import { buildCalibration, buildSession, buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import {
  getButton,
  getHeading,
  playMotion,
  pressButton,
  selectTab,
} from '@dev/testing/screenSteps';

const url = '/settings';

describe('Delete all data', () => {
  const SEED = {
    swings: [buildSwing()],
    sessions: [buildSession()],
    calibration: buildCalibration(),
  };

  function readEmptyStorage() {
    return readStorage(createFakeServices().storage);
  }

  async function typeConfirmation(text: string) {
    await pressButton('Delete all data');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  }

  async function deleteAllData() {
    await typeConfirmation('DELETE');
    await pressButton('Delete everything');
  }

  it.each(['', 'DELET'])('is disabled with the text "%s"', async (text) => {
    await renderApp({ url });

    await typeConfirmation(text);

    expect(getButton('Delete everything')).toBeDisabled();
  });

  it('ignores the case of the word and surrounding spaces', async () => {
    await renderApp({ url });

    await typeConfirmation(' delete ');

    expect(getButton('Delete everything')).toBeEnabled();
  });

  it('asks for the word again after the sheet was closed', async () => {
    await renderApp({ url });
    await typeConfirmation('DELETE');
    await pressButton('Close');

    await pressButton('Delete all data');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  it('returns to onboarding', async () => {
    await renderApp({ url, ...SEED });

    await deleteAllData();

    expect(getHeading('Grip it')).toBeOnTheScreen();
  });

  it('empties the storage', async () => {
    const { services } = await renderApp({ url, ...SEED });

    await deleteAllData();

    expect(await readStorage(services.storage)).toEqual(await readEmptyStorage());
  });

  it('reports a failure and can be repeated', async () => {
    const { services } = await renderApp({ url, ...SEED });
    services.storage.failRemovals();

    await deleteAllData();

    expect(screen.getByText(/^Some data couldn’t be deleted/)).toBeOnTheScreen();
    expect(getButton('Delete everything')).toBeEnabled();
  });

  describe('while measuring', () => {
    async function deleteDuringSession() {
      const services = await renderMeasuringApp(SEED);
      await playMotion(services, TENNIS_SWING);
      await selectTab('Settings');
      await deleteAllData();
      return services;
    }

    it('stores no later swing', async () => {
      const services = await deleteDuringSession();

      await playMotion(services, TENNIS_SWING);

      expect(await readStorage(services.storage)).toEqual(await readEmptyStorage());
    });

    it('leads through onboarding to Measure as on a fresh install', async () => {
      await deleteDuringSession();

      await pressButton('Skip');
      await pressButton('Let’s swing');

      expect(getButton('Start')).toBeEnabled();
      expect(getButton('Calibrate')).toBeOnTheScreen();
      expect(screen.getByLabelText('Record, None yet')).toBeOnTheScreen();
    });
  });
});
