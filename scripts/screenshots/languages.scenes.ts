import kebabCase from 'lodash/kebabCase';

import { saveScreenshot } from './defineScene';
import { SCREEN_STATES } from '../../e2e/states/allStates';
import { openScreenState } from '../../e2e/states/screenState';
import { readLanguageFilter } from '../../e2e/support/languageFilter';
import { test } from '../../e2e/support/test';
import { SMALL_PHONE_VIEWPORT } from '../../e2e/support/viewports';

// By default, one language with long words and one written from right to left.
const languages = readLanguageFilter() ?? ['de', 'ar'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.skip(
  ({ viewport, colorScheme }) =>
    viewport?.width !== SMALL_PHONE_VIEWPORT.width || colorScheme !== 'dark',
  'A translation that fits the smallest screen in one theme fits the others',
);

for (const state of SCREEN_STATES) {
  test(`translations of ${state.name}`, async ({ app, page }) => {
    await openScreenState({ app, page }, state);

    for (const language of languages) {
      await app.setLanguage(language);
      await saveScreenshot(page, `${language}/${kebabCase(state.name)}`);
    }
  });
}
