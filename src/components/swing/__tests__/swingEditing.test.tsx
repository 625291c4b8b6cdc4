import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Swing } from '@/logic/models/swing';
import { buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import {
  getButton,
  getHeading,
  pressButton,
  selectOption,
  selectTab,
} from '@dev/testing/screenSteps';

const NOTE = 'Looser wrist';
const AUTOSAVE_TIMEOUT_MS = 1000;
const AUTOMATIC_RETRY_TIMEOUT_MS = 10_000;

/** Opens a 95 km/h swing from History. Its session also has an 80 km/h swing. */
async function openSwing(overrides: Partial<Swing> = {}) {
  const swing = buildSwing({ maxSpeedKmh: 95, ...overrides });
  const swings = [swing, buildSwing({ maxSpeedKmh: 80, sportId: swing.sportId })];
  const { services } = await renderApp({ url: '/history', swings });
  await pressButton(/, 95\.0 km\/h/);

  async function readStoredSwing() {
    return (await readStorage(services.storage)).swings.find(({ id }) => id === swing.id);
  }

  return { ...services, readStoredSwing };
}

function getNoteField() {
  return screen.getByLabelText('Note');
}

async function deleteSwing() {
  await pressButton('Delete');
  await pressButton('Delete swing');
}

describe('the note', () => {
  it('shows the stored text and its length', async () => {
    await openSwing({ note: NOTE });

    expect(getNoteField()).toHaveDisplayValue(NOTE);
    expect(screen.getByText('12 / 200')).toBeOnTheScreen();
  });

  it('accepts no more than 200 characters', async () => {
    await openSwing({ note: 'a'.repeat(198) });

    await userEvent.type(getNoteField(), 'bcd', { skipBlur: true });

    expect(getNoteField()).toHaveDisplayValue(`${'a'.repeat(198)}bc`);
  });

  it('is saved on leaving the screen', async () => {
    const { readStoredSwing } = await openSwing();
    fireEvent.changeText(getNoteField(), NOTE);

    await pressButton('Back');

    expect(await readStoredSwing()).toMatchObject({ note: NOTE });
  });

  it('is saved when the app enters the background', async () => {
    const { appLifecycle, readStoredSwing } = await openSwing();
    fireEvent.changeText(getNoteField(), NOTE);

    act(appLifecycle.enterBackground);
    await advanceTime(0);

    expect(await readStoredSwing()).toMatchObject({ note: NOTE });
  });

  it('marks its row in History', async () => {
    await openSwing();
    fireEvent.changeText(getNoteField(), NOTE);

    await pressButton('Back');

    expect(getButton(/^Tennis, 95.*Has a note$/)).toBeOnTheScreen();
  });

  it('is removed when only spaces remain', async () => {
    const { readStoredSwing } = await openSwing({ note: NOTE });
    fireEvent.changeText(getNoteField(), '  ');

    await pressButton('Back');

    expect(await readStoredSwing()).toMatchObject({ note: null });
  });

  async function failAutosave() {
    const { storage, readStoredSwing } = await openSwing();
    storage.failWrites();
    fireEvent.changeText(getNoteField(), NOTE);
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    return { storage, readStoredSwing };
  }

  it('reports a failed write', async () => {
    await failAutosave();

    expect(screen.getByText(/^Couldn.t save/)).toBeOnTheScreen();
  });

  it('is written by Retry after a failed write', async () => {
    const { storage, readStoredSwing } = await failAutosave();
    await advanceTime(AUTOMATIC_RETRY_TIMEOUT_MS);

    storage.clearFaults();
    await pressButton('Retry');

    expect(await readStoredSwing()).toMatchObject({ note: NOTE });
  });

  it('keeps text that could not be written on returning from the session', async () => {
    const { storage } = await openSwing();
    fireEvent.changeText(getNoteField(), 'Looser');
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    storage.failWrites();
    fireEvent.changeText(getNoteField(), NOTE);

    await pressButton(/^Session summary/);
    await pressButton('Back');

    expect(getNoteField()).toHaveDisplayValue(NOTE);
  });
});

describe('the stroke side', () => {
  it('shows a correction', async () => {
    await openSwing({ strokeSide: 'forehand' });

    await selectOption('Backhand');

    expect(screen.getByRole('radio', { name: 'Backhand' })).toBeChecked();
  });

  it('stores a correction', async () => {
    const { readStoredSwing } = await openSwing({ strokeSide: 'forehand' });

    await selectOption('Backhand');

    expect(await readStoredSwing()).toMatchObject({ strokeSide: 'backhand' });
  });

  it('keeps a correction pending with Retry when the write fails', async () => {
    const { storage } = await openSwing({ strokeSide: 'forehand' });
    storage.failWrites();

    await selectOption('Backhand');
    await advanceTime(AUTOMATIC_RETRY_TIMEOUT_MS);

    expect(screen.getByRole('radio', { name: 'Backhand' })).toBeChecked();
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  it.each(['badminton', 'tableTennis'] as const)('can be set manually in %s', async (sportId) => {
    const { readStoredSwing } = await openSwing({ sportId });

    await selectOption('Forehand');

    expect(await readStoredSwing()).toMatchObject({ strokeSide: 'forehand' });
  });

  it('is not offered in golf', async () => {
    await openSwing({ sportId: 'golf' });

    expect(screen.queryByRole('radio', { name: 'Forehand' })).not.toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('keeps the swing when the confirmation is cancelled', async () => {
    const { readStoredSwing } = await openSwing();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await readStoredSwing()).toBeDefined();
  });

  it('removes the swing from storage', async () => {
    const { readStoredSwing } = await openSwing();

    await deleteSwing();

    expect(await readStoredSwing()).toBeUndefined();
  });

  it('returns to History', async () => {
    await openSwing();

    await deleteSwing();

    expect(getHeading('History')).toBeOnTheScreen();
  });

  it('goes back by one screen when the confirmation is tapped twice', async () => {
    await openSwing();
    await pressButton('Delete');
    const confirmButton = getButton('Delete swing');

    act(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await advanceTime(0);

    expect(getHeading('History')).toBeOnTheScreen();
  });

  it('stays on History when the user goes back before the deletion finishes', async () => {
    await openSwing();
    await pressButton('Delete');

    fireEvent.press(getButton('Delete swing'));
    await pressButton('Back');

    expect(getHeading('History')).toBeOnTheScreen();
  });

  it('makes the 80 km/h swing the record in place of the 95 km/h swing', async () => {
    await openSwing();

    await deleteSwing();

    await selectTab('Progress');
    expect(getButton(/^Record, Tennis, 80\.0 km\/h/)).toBeOnTheScreen();
  });
});
