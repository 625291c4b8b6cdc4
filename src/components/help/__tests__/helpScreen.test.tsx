import { screen } from '@testing-library/react-native';

import english from '@/i18n/locales/en.json';
import { REJECTION_REASONS } from '@/logic/motion/types';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import { selectOption } from '@dev/testing/screenSteps';

const url = '/help';

describe('the grip topic', () => {
  const settings = { defaultSport: 'golf' } as const;

  it('opens on the sport of Measure', async () => {
    await renderApp({ url, settings });

    expect(screen.getByText(/lead hand, pointing at the ground/)).toBeOnTheScreen();
  });

  it('draws the grip of the tapped sport', async () => {
    await renderApp({ url, settings });

    await selectOption('Baseball');

    expect(
      screen.getByTestId('grip-illustration-baseball', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('does not change the sport of Measure', async () => {
    const { services } = await renderApp({ url, settings });

    await selectOption('Baseball');

    expect((await readStorage(services.storage)).settings.defaultSport).toBe('golf');
  });
});

describe('the topic on uncounted swings', () => {
  it('lists the message and the remedy of every rejection reason', async () => {
    await renderApp({ url });

    for (const reason of REJECTION_REASONS) {
      expect(screen.getByText(english.measure.rejection[reason])).toBeOnTheScreen();
      expect(screen.getByText(english.help.remedies[reason])).toBeOnTheScreen();
    }
  });

  it('has a remedy for a swing that is too gentle for any message', async () => {
    await renderApp({ url });

    expect(screen.getByText(/too gentle to notice.*swing harder/)).toBeOnTheScreen();
  });
});
