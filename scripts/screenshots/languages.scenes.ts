import { defineScene } from './defineScene';
import {
  MAIN_SCREEN_GOALS_KMH,
  MAIN_SCREEN_SWINGS,
  MAIN_SCREEN_URLS,
} from '../../e2e/support/mainScreens';

// By default, one language with long words and one written from right to left.
const languages = (process.env.SCREENSHOT_LANGUAGES ?? 'de,ar').split(',');

for (const language of languages) {
  defineScene(`${language}-onboarding`, ({ app }) =>
    app.openApp({ settings: { language, onboardingDone: false } }),
  );

  for (const [screenName, url] of Object.entries(MAIN_SCREEN_URLS)) {
    defineScene(`${language}-${screenName}`, ({ app }) =>
      app.openApp({
        url,
        swings: MAIN_SCREEN_SWINGS,
        settings: { language },
        player: { goalsKmh: MAIN_SCREEN_GOALS_KMH },
      }),
    );
  }
}
