import type { SpeechService, SpeechVoice } from '@/services/types';

interface Utterance {
  text: string;
  voice: SpeechVoice;
}

export interface FakeSpeech extends SpeechService {
  utterances: readonly Utterance[];
  /** Initially, every language has an offline voice. */
  setVoiceAvailable: (isAvailable: boolean) => void;
}

export function createFakeSpeech(): FakeSpeech {
  const utterances: Utterance[] = [];
  let isVoiceAvailable = true;
  return {
    utterances,
    findOfflineVoice: (languageTag) =>
      Promise.resolve(isVoiceAvailable ? { identifier: `fake-${languageTag}`, languageTag } : null),
    speakText(text, voice) {
      utterances.push({ text, voice });
    },
    setVoiceAvailable(isAvailable) {
      isVoiceAvailable = isAvailable;
    },
  };
}
