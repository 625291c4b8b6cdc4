import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { buildSwing } from '@dev/fixtures/builders';
import { renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import { playMotion, pressButton, selectOption, selectTab } from '@dev/testing/screenSteps';

describe('the swing toast', () => {
  function queryRecordToast() {
    return screen.queryByRole('button', { name: /^[\d.]+\skm\/h, New record/ });
  }

  it('shows the margin over the previous record', async () => {
    const services = await renderMeasuringApp({ swings: [buildSwing({ maxSpeedKmh: 59.5 })] });

    await playMotion(services, TENNIS_SWING);

    expect(queryRecordToast()).toHaveTextContent(/^New record\+30\.\d/);
  });

  it('shows no margin for the first swing of a sport', async () => {
    const services = await renderMeasuringApp({ swings: [buildSwing({ sportId: 'golf' })] });

    await playMotion(services, TENNIS_SWING);

    expect(queryRecordToast()).toHaveTextContent(/^New record[\d.]+km\/h$/);
  });

  it('does not stay over another screen', async () => {
    await playMotion(await renderMeasuringApp(), TENNIS_SWING);

    await selectTab('Settings');

    expect(queryRecordToast()).not.toBeOnTheScreen();
  });

  it('does not appear on Measure for a swing that was made on another screen', async () => {
    const services = await renderMeasuringApp();
    await selectTab('History');
    await playMotion(services, TENNIS_SWING);

    await selectTab('Measure');

    expect(queryRecordToast()).not.toBeOnTheScreen();
  });
});

describe('an error raised from a sheet', () => {
  const ERROR_PATTERN = /^Couldn’t save/;

  async function failSaveInSheet() {
    const { services } = await renderApp({ url: '/settings' });
    await pressButton(/^Appearance/);
    services.storage.failWrites();
    await selectOption('Light');
  }

  it('shows inside the sheet only', async () => {
    await failSaveInSheet();

    const [sheet] = screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
    expect(within(sheet).getByText(ERROR_PATTERN)).toBe(screen.getByText(ERROR_PATTERN));
  });

  it('moves to the screen when the sheet closes', async () => {
    await failSaveInSheet();

    await pressButton('Close');

    expect(screen.getByText(ERROR_PATTERN)).toBeOnTheScreen();
  });
});
