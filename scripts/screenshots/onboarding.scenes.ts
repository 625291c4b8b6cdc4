import { defineScene } from './defineScene';
import { pressButton } from '../../e2e/support/steps';

['grip', 'start', 'calibrate', 'sport'].forEach((stepName, stepIndex) => {
  defineScene(`onboarding-${stepName}`, async ({ app, page }) => {
    await app.openApp({ settings: { onboardingDone: false } });
    for (let pressCount = 0; pressCount < stepIndex; pressCount += 1) {
      await pressButton(page, 'Next');
    }
  });
});
