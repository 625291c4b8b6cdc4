import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { logError, logRejection } from './errorLog';
import type { SpeechOptions, SpeechService, SpeechVoice } from './types';

// A voice's tag has a region but no script, and on Android it can have a legacy language code.
// zh-HK is left out because its voices speak Cantonese.
const VOICE_TAG_PREFIXES: Partial<Record<string, readonly string[]>> = {
  fil: ['fil', 'tl'],
  he: ['he', 'iw'],
  id: ['id', 'in'],
  nb: ['nb', 'no'],
  'zh-Hans': ['zh-CN'],
  'zh-Hant': ['zh-TW'],
};

const REGION_SUFFIX_PATTERN = /-([A-Z]{2}|\d{3})$/;

// iOS lists only installed voices. Android also lists network voices, and expo-speech omits
// `isNetworkConnectionRequired`, which leaves the suffix that Google's engine gives its own.
function isOfflineVoice(voice: Speech.Voice): boolean {
  return Platform.OS === 'ios' || voice.identifier.endsWith('-local');
}

function hasLanguage(voice: Speech.Voice, languageTag: string): boolean {
  const language = languageTag.replace(REGION_SUFFIX_PATTERN, '');
  const prefixes = VOICE_TAG_PREFIXES[language] ?? [language];
  return prefixes.some((prefix) => `${voice.language}-`.startsWith(`${prefix}-`));
}

async function findOfflineVoice(languageTag: string): Promise<SpeechVoice | null> {
  // Android rejects if the speech engine cannot list its voices.
  const voices = await Speech.getAvailableVoicesAsync().catch((cause: unknown) => {
    logError(new Error('getAvailableVoicesAsync failed', { cause }));
    return [];
  });
  const candidates = voices.filter(
    (voice) => isOfflineVoice(voice) && hasLanguage(voice, languageTag),
  );
  if (candidates.length === 0) return null;

  const regionalVoice = candidates.find((voice) => voice.language === languageTag);
  const { identifier, language } = regionalVoice ?? candidates[0];
  return { identifier, languageTag: language };
}

function createSpeechOptions(voice: SpeechVoice): Speech.SpeechOptions {
  if (Platform.OS === 'ios') {
    // Without an identifier iOS uses the user's own voice for the language, never a novelty voice.
    // A separate audio session lowers the volume of playing music instead of stopping it.
    return { language: voice.languageTag, useApplicationAudioSession: false };
  }
  // Android passes `language` to `Locale(String)`, which does not parse a region.
  return { language: voice.languageTag.split('-')[0], voice: voice.identifier };
}

function speakText(text: string, voice: SpeechVoice, { isQueued }: SpeechOptions = {}): void {
  // Utterances queue. The native module runs both calls in order, so `stop` need not be awaited.
  if (!isQueued) logRejection('Speech.stop', Speech.stop());
  Speech.speak(text, createSpeechOptions(voice));
}

export function createSpeechService(): SpeechService {
  return { findOfflineVoice, speakText };
}
