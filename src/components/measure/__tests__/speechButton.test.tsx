import { screen } from '@testing-library/react-native';

import { createFakeSpeech } from '@dev/fakes/fakeSpeech';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import { playMotion, pressButton, pressControl } from '@dev/testing/screenSteps';

const BUTTON_NAME = 'Say my speed';

it.each([
  { result: 'on', isSpeechEnabled: false, expectedUtteranceCount: 1 },
  { result: 'off', isSpeechEnabled: true, expectedUtteranceCount: 0 },
])('turns spoken speed $result', async ({ isSpeechEnabled, expectedUtteranceCount }) => {
  const services = await renderMeasuringApp({ settings: { isSpeechEnabled } });

  await pressControl('switch', BUTTON_NAME);
  await playMotion(services, TENNIS_SWING);

  expect(services.speech.utterances).toHaveLength(expectedUtteranceCount);
});

it('looks up the voice once for several sessions and their swings', async () => {
  const speech = createFakeSpeech();
  const findOfflineVoice = jest.spyOn(speech, 'findOfflineVoice');
  const services = await renderMeasuringApp({
    services: { speech },
    settings: { isSpeechEnabled: true },
  });

  await playMotion(services, TENNIS_SWING);
  await pressButton('Stop');
  await pressButton('Start');

  expect(findOfflineVoice).toHaveBeenCalledTimes(1);
});

describe('without an offline voice', () => {
  async function renderWithoutVoice() {
    const speech = createFakeSpeech();
    speech.setVoiceAvailable(false);
    await renderMeasuringApp({ services: { speech }, settings: { isSpeechEnabled: true } });
  }

  it('is off', async () => {
    await renderWithoutVoice();

    expect(screen.getByRole('switch', { name: BUTTON_NAME })).not.toBeChecked();
  });

  it('gives the reason when pressed', async () => {
    await renderWithoutVoice();

    await pressControl('switch', BUTTON_NAME);

    expect(screen.getByText(/no offline voice/)).toBeOnTheScreen();
  });
});
