import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes/fakeServices';
import { renderApp } from '@dev/testing/renderApp';
import {
  captureSharedView,
  emitLayoutEvents,
  getButton,
  getHeading,
  pressButton,
} from '@dev/testing/screenSteps';
import { resetClock } from '@dev/testing/testClock';

import { SQUAD_SEED } from '../../ranking/__tests__/squadSeed';

/** Opens the report of Maya, which those of Noor and Kai follow. */
async function renderReports() {
  const app = await renderApp({ url: '/players', ...SQUAD_SEED });
  await pressButton('Player reports');
  return app;
}

function shareSecondReport(services: FakeServices) {
  return captureSharedView(services, 'Next');
}

function getCard() {
  return screen.getByTestId('share-card');
}

function typeComment(comment: string) {
  fireEvent.changeText(screen.getByLabelText('Comment'), comment);
}

beforeEach(resetClock);

describe('a report', () => {
  it('shares the name, best, change and average of the player on screen', async () => {
    const { services } = await renderReports();

    const card = await shareSecondReport(services);

    expect(card).toHaveTextContent(/Noor.*Best88\.7.*\+6\.8.*2 swings · average 84\.1/);
  });

  it('charts the daily bests', async () => {
    await renderReports();

    emitLayoutEvents();

    expect(getCard()).toHaveTextContent(/92\.2/);
  });

  it('shows no other player', async () => {
    await renderReports();
    emitLayoutEvents();

    await pressButton('Next');

    expect(getCard()).not.toHaveTextContent(/Maya|Kai|96\.4|92\.2|71\.2/);
  });

  it('cannot be replaced while it is being captured', async () => {
    const { services } = await renderReports();

    await shareSecondReport(services);

    expect(getButton('Previous')).toBeDisabled();
    expect(getButton('Next')).toBeDisabled();
  });

  it('is replaced by a message if nobody has swings', async () => {
    await renderApp({ url: '/reports?sportId=curling&range=never' });

    expect(screen.getByText('No swings in this range')).toBeOnTheScreen();
  });
});

describe('a comment', () => {
  it('is not shown for the next player', async () => {
    await renderReports();
    typeComment('Turn earlier.');

    await pressButton('Next');

    expect(getCard()).not.toHaveTextContent(/Turn earlier/);
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  it('is on the card again after a step back', async () => {
    await renderReports();
    typeComment('Turn earlier.');

    await pressButton('Next');
    await pressButton('Previous');

    expect(getCard()).toHaveTextContent(/“Turn earlier\.”/);
  });

  it('is kept when leaving is cancelled', async () => {
    await renderReports();
    typeComment('Turn earlier.');

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Turn earlier.');
  });

  it('is discarded after a confirmation', async () => {
    await renderReports();
    typeComment('Turn earlier.');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getHeading('Players')).toBeOnTheScreen();
  });

  it('requires no confirmation to leave once it is shared', async () => {
    await renderReports();
    typeComment('Turn earlier.');
    await pressButton('Share image');

    await pressButton('Back');

    expect(getHeading('Players')).toBeOnTheScreen();
  });
});
