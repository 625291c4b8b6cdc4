import { act, fireEvent, screen } from '@testing-library/react-native';

import arabic from '@/i18n/locales/ar.json';
import german from '@/i18n/locales/de.json';
import { COLOR_PALETTES } from '@/theme/colors';
import { createFakeSpeech } from '@dev/fakes/fakeSpeech';
import { buildCalibration, buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  pressControl,
  selectOption,
  selectTab,
} from '@dev/testing/screenSteps';

const url = '/settings';

describe('the preferences', () => {
  it.each([
    ['radio', 'mph', { unit: 'mph' }],
    ['switch', 'Vibrate on each swing', { isHapticsEnabled: false }],
    ['switch', 'Say my speed', { isSpeechEnabled: true }],
  ])('store a press of the %s "%s"', async (role, name, expectedSettings) => {
    const { services } = await renderApp({ url });

    await pressControl(role, name);

    expect((await readStorage(services.storage)).settings).toMatchObject(expectedSettings);
  });

  it('store the handedness for the selected player only', async () => {
    const maya = buildPlayer();
    const { services } = await renderApp({ url, otherPlayers: [maya], selectedPlayerId: maya.id });

    await selectOption('Left');

    expect(await readStorage(services.storage)).toMatchObject({
      player: { handed: 'right' },
      otherPlayers: [{ handed: 'left' }],
    });
  });

  it('convert the speeds of a tab that is already mounted', async () => {
    await renderApp({ url: '/history', swings: [buildSwing({ maxSpeedKmh: 100 })] });
    await selectTab('Settings');

    await selectOption('mph');

    await selectTab('History');
    expect(getButton(/^Tennis, 62\.1 mph/)).toBeOnTheScreen();
  });

  it('apply the light appearance at once', async () => {
    await renderApp({ url });
    await pressButton('Appearance, Dark');

    await selectOption('Light');

    expect(screen.root).toHaveStyle({ backgroundColor: COLOR_PALETTES.light.background });
  });

  it.each([
    [/^Recalibrate/, 'Calibration'],
    ['Help', 'What the speed means'],
    ['Back up or export', 'Restore'],
  ])('link to a screen from the row %s', async (rowName, expectedHeading) => {
    await renderApp({ url, calibration: buildCalibration() });

    await pressButton(rowName);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describe('spoken speed without an offline voice', () => {
  async function renderWithoutVoice() {
    const speech = createFakeSpeech();
    speech.setVoiceAvailable(false);
    return renderApp({ url, services: { speech } });
  }

  it('is disabled and says why', async () => {
    await renderWithoutVoice();

    const speechSwitch = screen.getByRole('switch', { name: 'Say my speed' });
    expect(speechSwitch).toBeDisabled();
    expect(speechSwitch).toHaveTextContent(/no offline voice/);
  });

  it('is enabled when the user returns from installing a voice', async () => {
    const { services } = await renderWithoutVoice();

    services.speech.setVoiceAvailable(true);
    await act(async () => services.appLifecycle.enterForeground());

    expect(screen.getByRole('switch', { name: 'Say my speed' })).toBeEnabled();
  });
});

describe('the language', () => {
  async function selectLanguage(languageTag: string) {
    await pressButton('Language, Follow device');
    fireEvent(screen.getByLabelText('Language'), 'valueChange', languageTag);
    await advanceTime(0);
  }

  it('applies at once', async () => {
    await renderApp({ url });

    await selectLanguage('de');
    await pressButton(german.common.done);

    expect(getHeading(german.tabs.settings)).toBeOnTheScreen();
  });

  it('persists across a restart', async () => {
    const { services } = await renderApp({ url });
    await selectLanguage('de');

    screen.unmount();
    await renderApp(await readStorage(services.storage));

    expect(getHeading(german.tabs.measure)).toBeOnTheScreen();
  });

  it('mirrors the layout for Arabic without a restart', async () => {
    await renderApp({ url });

    await selectLanguage('ar');
    await pressButton(arabic.common.done);

    expect(screen.root).toHaveStyle({ direction: 'rtl' });
  });

  it('follows a change of the device language', async () => {
    const { services } = await renderApp({ url });

    services.locale.updateDeviceLocale({ languageTags: ['de-AT'] });
    await act(async () => services.appLifecycle.enterForeground());

    expect(getHeading(german.tabs.settings)).toBeOnTheScreen();
  });
});
