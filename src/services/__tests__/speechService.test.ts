import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechService } from '../speechService';
import { waitForWarning } from './waitForWarning';

jest.mock('expo-speech');

const GERMAN_VOICE = { identifier: 'de-de-x-deb-local', languageTag: 'de-DE' };

function buildVoice(language: string, identifier = `${language}-x-abc-local`): Speech.Voice {
  return { identifier, language, name: identifier, quality: Speech.VoiceQuality.Default };
}

function createServiceWithVoices(voices: Speech.Voice[]) {
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(voices);
  return createSpeechService();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Speech.stop).mockResolvedValue();
});

describe('findOfflineVoice', () => {
  it('finds the voice of the requested language', async () => {
    const speech = createServiceWithVoices([
      buildVoice('en-US'),
      buildVoice('de-DE', GERMAN_VOICE.identifier),
    ]);

    expect(await speech.findOfflineVoice('de')).toEqual(GERMAN_VOICE);
  });

  it('prefers the voice of the requested region', async () => {
    const speech = createServiceWithVoices([buildVoice('en-AU'), buildVoice('en-GB')]);

    expect(await speech.findOfflineVoice('en-GB')).toMatchObject({ languageTag: 'en-GB' });
  });

  it.each(['en-us-x-sfg-network', 'en-US-language', 'com.apple.voice.compact.en-US.Samantha'])(
    'accepts %s, which is not marked as local, only on iOS',
    async (identifier) => {
      const speech = createServiceWithVoices([buildVoice('en-US', identifier)]);

      expect(await speech.findOfflineVoice('en')).toEqual(
        Platform.select({ ios: { identifier, languageTag: 'en-US' }, android: null }),
      );
    },
  );

  it.each([
    ['de-CH', 'de-DE'],
    ['es-419', 'es-US'],
    ['he-IL', 'iw-IL'],
    ['id', 'in-ID'],
    ['nb', 'no-NO'],
    ['fil', 'tl-PH'],
    ['zh-Hans', 'zh-CN'],
    ['zh-Hant-TW', 'zh-TW'],
  ])('matches %s to a voice tagged %s', async (languageTag, voiceTag) => {
    const speech = createServiceWithVoices([buildVoice(voiceTag)]);

    expect(await speech.findOfflineVoice(languageTag)).toMatchObject({ languageTag: voiceTag });
  });

  it.each([
    ['de', 'en-US'],
    ['fi', 'fil-PH'],
    ['zh-Hans', 'zh-HK'],
  ])('does not match %s to a voice tagged %s', async (languageTag, voiceTag) => {
    const speech = createServiceWithVoices([buildVoice(voiceTag)]);

    expect(await speech.findOfflineVoice(languageTag)).toBeNull();
  });

  describe('when the engine cannot list its voices', () => {
    const error = new Error('No voice list');

    beforeEach(() => {
      jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(error);
    });

    it('finds no voice', async () => {
      const [, voice] = await Promise.all([
        waitForWarning(),
        createSpeechService().findOfflineVoice('en'),
      ]);

      expect(voice).toBeNull();
    });

    it('logs the error', async () => {
      void createSpeechService().findOfflineVoice('en');

      expect(await waitForWarning()).toContain(error);
    });
  });
});

describe('speakText', () => {
  const speech = createSpeechService();

  it('stops the current utterance before speaking', () => {
    speech.speakText('90 km/h', GERMAN_VOICE);

    const [stopCallOrder] = jest.mocked(Speech.stop).mock.invocationCallOrder;
    const [speakCallOrder] = jest.mocked(Speech.speak).mock.invocationCallOrder;
    expect(stopCallOrder).toBeLessThan(speakCallOrder);
  });

  it('lets the current utterance finish before a queued one', () => {
    speech.speakText('Set done', GERMAN_VOICE, { isQueued: true });

    expect(Speech.stop).not.toHaveBeenCalled();
    expect(Speech.speak).toHaveBeenCalledWith('Set done', expect.anything());
  });

  it('selects the voice by full tag on iOS, and by bare language and identifier on Android', () => {
    speech.speakText('90 km/h', GERMAN_VOICE);

    expect(Speech.speak).toHaveBeenCalledWith(
      '90 km/h',
      Platform.select<Speech.SpeechOptions>({
        ios: { language: 'de-DE', useApplicationAudioSession: false },
        android: { language: 'de', voice: GERMAN_VOICE.identifier },
      }),
    );
  });

  it('handles a native rejection of the stop call', async () => {
    const error = new Error('The speech engine is not bound');
    jest.mocked(Speech.stop).mockRejectedValueOnce(error);

    speech.speakText('90 km/h', GERMAN_VOICE);

    expect(await waitForWarning()).toContain(error);
  });
});
