import once from 'lodash/once';

import { createLocalization } from '@/i18n/localization';
import type { Translate } from '@/i18n/translator';
import type { Services, SpeechOptions, SpeechVoice } from '@/services/types';

import type { SettingsStore } from '../settings/settingsStore';

export type GetSpokenText = (translate: Translate) => string;

/** Speaks in the app's language, if speech is on and the language has an offline voice. */
export type SpeakText = (getText: GetSpokenText, options?: SpeechOptions) => void;

export interface Speaker {
  speakText: SpeakText;
  /** Resolves to the offline voice of the app's language, or to null. */
  findVoice: () => Promise<SpeechVoice | null>;
}

interface SpeakerDependencies {
  services: Pick<Services, 'speech' | 'locale' | 'appLifecycle'>;
  settingsStore: SettingsStore;
}

interface LanguageResources {
  language: string;
  translate: Translate;
  voiceLookup: Promise<SpeechVoice | null>;
}

/** Caches the translator and the voice, because creating them would delay the sensor samples. */
export function createSpeaker({
  services: { speech, locale, appLifecycle },
  settingsStore,
}: SpeakerDependencies): Speaker {
  let cachedResources: LanguageResources | null = null;

  // The device's language and its installed voices can change while the app is in the background.
  const clearCacheOnForeground = once(() =>
    appLifecycle.onForeground(() => {
      cachedResources = null;
    }),
  );

  function getResources(): LanguageResources {
    const { settings } = settingsStore.getState();
    if (cachedResources?.language === settings.language) return cachedResources;

    clearCacheOnForeground();
    const { translate, localeTag } = createLocalization(settings, locale.getDeviceLocale());
    const voiceLookup = speech.findOfflineVoice(localeTag);
    cachedResources = { language: settings.language, translate, voiceLookup };
    return cachedResources;
  }

  function speakText(getText: GetSpokenText, options?: SpeechOptions): void {
    if (!settingsStore.getState().settings.isSpeechEnabled) return;
    const { translate, voiceLookup } = getResources();
    void voiceLookup.then((voice) => {
      if (voice) speech.speakText(getText(translate), voice, options);
    });
  }

  return { speakText, findVoice: () => getResources().voiceLookup };
}
