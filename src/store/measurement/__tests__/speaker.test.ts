import type { Translate } from '@/i18n/translator';

import { launchSeededApp } from '../../__tests__/testApp';
import { createSpeaker } from '../speaker';

/** Returns a speaker that has spoken once. */
async function createUsedSpeaker() {
  const app = await launchSeededApp({ settings: { isSpeechEnabled: true } });
  const findOfflineVoice = jest.spyOn(app.speech, 'findOfflineVoice');
  const { speakText } = createSpeaker({ ...app, services: app });
  const translators = new Set<Translate>();

  async function speakOnce() {
    speakText((translate) => {
      translators.add(translate);
      return translate('common.today');
    });
    await jest.advanceTimersByTimeAsync(0);
  }

  await speakOnce();
  return { app, findOfflineVoice, translators, speakOnce };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reuses the translator and the voice', async () => {
  const { findOfflineVoice, translators, speakOnce } = await createUsedSpeaker();

  await speakOnce();

  expect(findOfflineVoice).toHaveBeenCalledTimes(1);
  expect(translators.size).toBe(1);
});

it('follows a change of language', async () => {
  const { app, speakOnce } = await createUsedSpeaker();

  await app.settingsStore.getState().updateSettings({ language: 'de' });
  await speakOnce();

  expect(app.speech.utterances[1]).toMatchObject({ text: 'Heute', voice: { languageTag: 'de' } });
});

it('looks up the voice once more after each return to the foreground', async () => {
  const { app, findOfflineVoice, speakOnce } = await createUsedSpeaker();

  app.appLifecycle.enterForeground();
  await speakOnce();
  await speakOnce();
  app.appLifecycle.enterForeground();
  await speakOnce();

  expect(findOfflineVoice).toHaveBeenCalledTimes(3);
});
