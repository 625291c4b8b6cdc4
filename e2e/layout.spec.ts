import { LANGUAGE_TAGS } from '@/i18n/languages';

import { SCREEN_STATES } from './states/allStates';
import { getExpectedButton, openScreenState } from './states/screenState';
import { readLanguageFilter } from './support/languageFilter';
import { getButton } from './support/steps';
import { expect, screenStateTest as test } from './support/test';
import { findOverflowingTexts } from './support/textOverflow';

const languages = readLanguageFilter() ?? LANGUAGE_TAGS;

for (const state of SCREEN_STATES.filter(({ isTransient }) => !isTransient)) {
  test(`no text overflows in ${state.name}, in any language`, async ({ app, page }) => {
    await openScreenState({ app, page }, state);

    const overflowingTexts: string[] = [];
    for (const language of languages) {
      await app.setLanguage(language);
      const texts = await findOverflowingTexts(page);
      overflowingTexts.push(...texts.map((text) => `${language}: ${text}`));
    }

    expect(overflowingTexts).toEqual([]);
    await app.setLanguage('en');
    await expect(getExpectedButton(page, state), 'the state is still shown').toBeVisible();
  });
}

test('the overflow check reports a word that is wider than its button', async ({ app, page }) => {
  const longWord = 'W'.repeat(40);
  await app.openApp();

  await getButton(page, 'Start')
    .getByText('Start')
    .evaluate((label, text) => (label.textContent = text), longWord);

  expect(await findOverflowingTexts(page)).toEqual([longWord]);
});
