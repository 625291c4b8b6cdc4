import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as historyItems from '@/logic/stats/historyItems';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildSession, buildSwing } from '@dev/fixtures/builders';
import { renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp } from '@dev/testing/renderMeasuringApp';
import {
  getButton,
  getHeading,
  pressAndroidBack,
  pressButton,
  selectTab,
} from '@dev/testing/screenSteps';

const swings = [buildSwing()];

describe('launch', () => {
  it('opens on the first of the four tabs', async () => {
    await renderApp();

    const tabNames = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
    expect(tabNames).toEqual(['Measure', 'History', 'Progress', 'Settings']);
    expect(screen.getByRole('tab', { name: 'Measure' })).toBeSelected();
  });

  it('does not resume the session of an app that was killed', async () => {
    const sessions = [buildSession({ state: 'measuring', endedAt: null })];

    const { services } = await renderApp({ sessions });

    expect(getButton('Start')).toBeEnabled();
    expect(services.motionSource.getListenerCount()).toBe(0);
  });

  it('offers Start when the calibration and the history cannot be read', async () => {
    const storage = createFakeStorage();
    storage.failReads(/^calibration$/);
    storage.failKeyListing();

    await renderApp({ services: { storage } });

    expect(getButton('Start')).toBeEnabled();
  });
});

describe('an unknown route', () => {
  it('says that the page does not exist', async () => {
    await renderApp({ url: '/unknown' });

    expect(screen.getByText('This page doesn’t exist')).toBeOnTheScreen();
  });

  it('leads to Measure', async () => {
    await renderApp({ url: '/unknown' });

    await pressButton('Go to Measure');

    expect(getHeading('Measure')).toBeOnTheScreen();
  });

  it('opens onboarding on a fresh install, where Measure cannot be reached', async () => {
    await renderApp({ url: '/unknown', settings: { onboardingDone: false } });

    expect(getHeading('Grip it')).toBeOnTheScreen();
  });
});

describe('a render error during a session', () => {
  async function crashHistory() {
    const services = await renderMeasuringApp({ swings });
    // React logs each error that a boundary catches.
    const errorSpy = jest.spyOn(console, 'error').mockImplementation();
    const itemsSpy = jest.spyOn(historyItems, 'buildHistoryItems').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    await selectTab('History');
    itemsSpy.mockRestore();
    errorSpy.mockRestore();
    return services;
  }

  it('shows the error screen', async () => {
    await crashHistory();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('stops measuring, because the error screen has no Stop', async () => {
    const { motionSource, keepAwake } = await crashHistory();

    expect(motionSource.getListenerCount()).toBe(0);
    expect(keepAwake.getWakeLockCount()).toBe(0);
  });

  it('recovers with the saved swings on Retry', async () => {
    await crashHistory();

    await pressButton('Retry');

    await selectTab('History');
    expect(getButton(/^Tennis, 80/)).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('Android back', () => {
    it('returns from Swing Detail to History', async () => {
      await renderApp({ url: '/history', swings });
      await pressButton(/^Tennis, 80/);

      await pressAndroidBack();

      expect(getHeading('History')).toBeOnTheScreen();
    });

    it('returns from another tab to Measure', async () => {
      await renderApp();
      await selectTab('Settings');

      await pressAndroidBack();

      expect(getHeading('Measure')).toBeOnTheScreen();
    });

    it('closes Calibration', async () => {
      await renderApp();
      await pressButton('Calibrate');

      await pressAndroidBack();

      expect(getHeading('Measure')).toBeOnTheScreen();
    });

    it('returns to the previous onboarding panel', async () => {
      await renderApp({ settings: { onboardingDone: false } });
      await pressButton('Next');

      await pressAndroidBack();

      expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    });

    it('does not return to a finished onboarding', async () => {
      await renderApp({ settings: { onboardingDone: false } });
      await pressButton('Skip');
      await pressButton('Let’s swing');

      await pressAndroidBack();

      expect(getHeading('Measure')).toBeOnTheScreen();
    });

    it('closes a sheet', async () => {
      await renderApp({ url: '/settings' });
      await pressButton('Delete all data');

      // Android sends the back press to an open modal, not to BackHandler.
      fireEvent(getHeading('Delete all data'), 'requestClose');

      expect(screen.queryByText('Delete everything')).not.toBeOnTheScreen();
    });
  });
}

it('applies the stored appearance to the views that the system draws', async () => {
  const appearance = { setNativeAppearance: jest.fn() };

  await renderApp({ settings: { appearance: 'light' }, services: { appearance } });

  expect(appearance.setNativeAppearance).toHaveBeenLastCalledWith('light');
});
