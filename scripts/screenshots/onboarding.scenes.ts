import { defineScene } from './defineScene';
import { pressButton, scrollToEnd, selectOption } from '../../e2e/support/steps';

['grip', 'start', 'calibrate', 'sport'].forEach((stepName, stepIndex) => {
  defineScene(`onboarding-${stepName}`, async ({ app, page }) => {
    await app.openApp({ settings: { onboardingDone: false } });
    for (let pressCount = 0; pressCount < stepIndex; pressCount += 1) {
      await pressButton(page, 'Next');
    }
  });
});

for (const [sceneName, optionName] of Object.entries({
  badminton: 'Badminton',
  'table-tennis': 'Table tennis',
  baseball: 'Baseball',
  golf: 'Golf',
  'left-handed': 'Left',
})) {
  defineScene(`onboarding-sport-${sceneName}`, async ({ app, page }) => {
    await app.openApp({ settings: { onboardingDone: false } });
    await pressButton(page, 'Skip');
    await selectOption(page, optionName);
  });
}

defineScene('help-not-counted', async ({ app, page }) => {
  await app.openApp({ url: '/help' });
  await page.getByText('Privacy').waitFor();
  await scrollToEnd(page);
});
