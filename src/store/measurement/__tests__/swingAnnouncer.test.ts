import type { Settings } from '@/logic/models/settings';
import { buildSwing } from '@dev/fixtures/builders';

import { startApp, launchSeededApp, type TestApp } from '../../__tests__/testApp';
import { createSpeaker } from '../speaker';
import { createSwingAnnouncer } from '../swingAnnouncer';

function launchAppWithRecord(settings: Partial<Settings> = {}) {
  return launchSeededApp({ settings, swings: [buildSwing({ maxSpeedKmh: 100 })] });
}

async function announceSpeed(app: TestApp, maxSpeedKmh: number) {
  const swing = buildSwing({ maxSpeedKmh });
  await app.swingStore.getState().saveSwing(swing);
  const dependencies = { ...app, services: app };
  createSwingAnnouncer({ ...dependencies, ...createSpeaker(dependencies) })(swing);
  await jest.advanceTimersByTimeAsync(0);
}

describe('announceSwing', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    [90, 'swing'],
    [110, 'record'],
  ])('confirms %i km/h with the %s haptic', async (speedKmh, expectedFeedback) => {
    const app = await launchAppWithRecord();

    await announceSpeed(app, speedKmh);

    expect(app.haptics.playedFeedback).toEqual([expectedFeedback]);
  });

  it('plays no record haptic before the history has loaded', async () => {
    const app = startApp();
    app.storage.pauseKeyListing();

    await announceSpeed(app, 110);

    expect(app.haptics.playedFeedback).toEqual(['swing']);
  });

  it('plays no haptic when haptics are off', async () => {
    const app = await launchAppWithRecord({ isHapticsEnabled: false });

    await announceSpeed(app, 110);

    expect(app.haptics.playedFeedback).toEqual([]);
  });

  it('does not speak by default', async () => {
    const app = await launchAppWithRecord();

    await announceSpeed(app, 90);

    expect(app.speech.utterances).toEqual([]);
  });

  it.each([
    ['kmh', 96.4, '96 kilometres per hour'],
    ['mph', 96.4, '60 miles per hour'],
    ['kmh', 110, 'New record! 110 kilometres per hour'],
  ] as const)('in %s speaks %f km/h as "%s"', async (unit, speedKmh, expectedText) => {
    const app = await launchAppWithRecord({ isSpeechEnabled: true, unit });

    await announceSpeed(app, speedKmh);

    expect(app.speech.utterances).toMatchObject([{ text: expectedText }]);
  });

  it("speaks in the app's language", async () => {
    const app = await launchAppWithRecord({ isSpeechEnabled: true, language: 'de' });

    await announceSpeed(app, 96);

    expect(app.speech.utterances).toMatchObject([
      { text: '96 Kilometer pro Stunde', voice: { languageTag: 'de' } },
    ]);
  });

  it('does not speak without an on-device voice', async () => {
    const app = await launchAppWithRecord({ isSpeechEnabled: true });
    app.speech.setVoiceAvailable(false);

    await announceSpeed(app, 90);

    expect(app.speech.utterances).toEqual([]);
  });
});
