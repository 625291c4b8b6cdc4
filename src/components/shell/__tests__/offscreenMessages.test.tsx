import { act, screen } from '@testing-library/react-native';

import { createBackupText } from '@/store/__tests__/testApp';
import { buildSwing } from '@dev/fixtures/builders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp } from '@dev/testing/renderMeasuringApp';
import { pressButton, selectTab } from '@dev/testing/screenSteps';

describe('while History is open', () => {
  it('says at once that the sensors interrupted measuring', async () => {
    const { motionSource } = await renderMeasuringApp();
    await selectTab('History');

    motionSource.setStalled(true);
    await advanceTime(1000);

    expect(screen.getByText('Measuring was interrupted')).toBeOnTheScreen();
  });

  it('says on return that a long call interrupted measuring', async () => {
    const { appLifecycle } = await renderMeasuringApp();
    await selectTab('History');

    act(appLifecycle.enterBackground);
    await advanceTime(60_000);
    act(appLifecycle.enterForeground);
    await advanceTime(0);

    expect(screen.getByText('Measuring was interrupted')).toBeOnTheScreen();
  });
});

it('replaces the interruption toast with the notice on Measure', async () => {
  const { motionSource } = await renderMeasuringApp();
  await selectTab('History');
  motionSource.setStalled(true);
  await advanceTime(1000);

  await selectTab('Measure');

  expect(screen.getAllByText('Measuring was interrupted')).toHaveLength(1);
});

it('warns of a truncated backup after the user has left its screen', async () => {
  const backupText = await createBackupText({ swings: [buildSwing()] });
  const { services } = await renderApp({ url: '/data' });
  const { pickFile } = services.files;
  services.files.setPickedFile(backupText.slice(0, -20));
  jest
    .spyOn(services.files, 'pickFile')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000)).then(pickFile));
  await pressButton('Choose backup file');

  await pressButton('Back');
  await advanceTime(1000);

  expect(screen.getByText(/^This file was cut short/)).toBeOnTheScreen();
});
