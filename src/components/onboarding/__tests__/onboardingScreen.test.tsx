import { screen } from '@testing-library/react-native';

import { createFakeLocale } from '@dev/fakes/fakeLocale';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import { getHeading, pressButton, selectOption, selectTab } from '@dev/testing/screenSteps';

const settings = { onboardingDone: false };

async function finishOnboarding(optionName = 'Tennis') {
  await pressButton('Skip');
  await selectOption(optionName);
  await pressButton('Let’s swing');
}

describe('the introduction', () => {
  it('opens on the grip and its safety advice', async () => {
    await renderApp({ settings });

    expect(screen.getByText(/firmly.*strap.*clear/)).toBeOnTheScreen();
  });

  it('has no tab bar', async () => {
    await renderApp({ settings });

    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  it('replaces a screen that a link opens before onboarding', async () => {
    await renderApp({ settings, url: '/history' });

    expect(getHeading('Grip it')).toBeOnTheScreen();
  });

  it.each([
    [1, /Tap Start/],
    [2, /Calibrate/],
    [3, /What do you play/],
  ])('after %i × Next, has %s as its only heading', async (pressCount, expectedHeading) => {
    await renderApp({ settings });

    for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) await pressButton('Next');

    expect(screen.getByRole('heading')).toHaveTextContent(expectedHeading);
  });

  it('skips to the choice of five sports and two hands', async () => {
    await renderApp({ settings });

    await pressButton('Skip');

    const optionNames = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
    expect(optionNames).toEqual([
      'Tennis',
      'Badminton',
      'Table tennis',
      'Baseball',
      'Golf',
      'Left',
      'Right',
    ]);
  });

  it('returns from the sport choice to the last panel', async () => {
    await renderApp({ settings });
    await pressButton('Skip');

    await pressButton('Back');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });
});

describe('the sport step', () => {
  function getGripIllustration(sportId: string) {
    return screen.getByTestId(`grip-illustration-${sportId}`, { includeHiddenElements: true });
  }

  beforeEach(async () => {
    await renderApp({ settings });
    await pressButton('Skip');
  });

  it('draws the grip of the chosen sport', async () => {
    await selectOption('Golf');

    expect(getGripIllustration('golf')).toBeOnTheScreen();
  });

  it.each([
    { handName: 'Right', expectedScaleX: 1 },
    { handName: 'Left', expectedScaleX: -1 },
  ])(
    'scales the grip by $expectedScaleX along x for $handName',
    async ({ handName, expectedScaleX }) => {
      await selectOption(handName);

      const [scaleX] = getGripIllustration('tennis').props.matrix;
      expect(scaleX).toBe(expectedScaleX);
    },
  );

  it.each(['Golf', 'Left'])('keeps %s selected across Back', async (optionName) => {
    await selectOption(optionName);

    await pressButton('Back');
    await pressButton('Next');

    expect(screen.getByRole('radio', { name: optionName })).toBeChecked();
  });
});

describe('finishing onboarding', () => {
  it('opens Measure with the chosen sport', async () => {
    await renderApp({ settings });

    await finishOnboarding('Golf');

    expect(getHeading('Measure')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Golf' })).toBeChecked();
  });

  it('is stored with the chosen sport', async () => {
    const { services } = await renderApp({ settings });

    await finishOnboarding('Golf');

    const stored = await readStorage(services.storage);
    expect(stored.settings).toMatchObject({ onboardingDone: true, defaultSport: 'golf' });
  });

  it('shows the chosen hand in Settings', async () => {
    await renderApp({ settings });
    await finishOnboarding('Left');

    await selectTab('Settings');

    expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
  });

  it('leaves History empty', async () => {
    await renderApp({ settings });
    await finishOnboarding();

    await selectTab('History');

    expect(screen.getByText('No swings yet — tap Start on Measure.')).toBeOnTheScreen();
  });

  it('leaves both Progress charts empty', async () => {
    await renderApp({ settings });
    await finishOnboarding();

    await selectTab('Progress');

    expect(screen.getByText('No swings in this range')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'No swings in this range' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /swing counts\. Total: 0/ })).toBeOnTheScreen();
  });

  it.each([
    ['US', 'mph'],
    ['DE', 'km/h'],
  ])('in the region %s selects %s', async (regionCode, expectedUnit) => {
    await renderApp({ settings, services: { locale: createFakeLocale({ regionCode }) } });
    await finishOnboarding();

    await selectTab('Settings');

    expect(screen.getByRole('radio', { name: expectedUnit })).toBeChecked();
  });
});
