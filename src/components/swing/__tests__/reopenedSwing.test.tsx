import { fireEvent, screen } from '@testing-library/react-native';

import { buildSwing } from '@dev/fixtures/builders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { pressButton, selectOption } from '@dev/testing/screenSteps';

const FIRST_NOTE = 'First version';
const AUTOSAVE_TIMEOUT_MS = 1000;

const swing = buildSwing({ maxSpeedKmh: 95, note: FIRST_NOTE, strokeSide: 'forehand' });
const swings = [swing, buildSwing({ maxSpeedKmh: 80 })];

async function typeNote(text: string) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
  await advanceTime(AUTOSAVE_TIMEOUT_MS);
}

/** Pushes the session summary, and then a second screen of the same swing. */
async function reopenSwing() {
  await pressButton(/^Session summary/);
  await pressButton(/^Tennis, 95/);
}

async function returnToFirstScreen() {
  await pressButton('Back');
  await pressButton('Back');
}

async function deleteOnSecondScreen() {
  await reopenSwing();
  await pressButton('Delete');
  await pressButton('Delete swing');
}

describe('the first screen of a swing that was opened again through its session', () => {
  beforeEach(() => renderApp({ url: `/swing/${swing.id}`, swings }));

  it('never shows the old note', async () => {
    await reopenSwing();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Second version');

    await returnToFirstScreen();

    expect(screen.queryByDisplayValue(FIRST_NOTE)).not.toBeOnTheScreen();
  });

  it('shows a note that the second screen reverted', async () => {
    await typeNote('Second version');
    await reopenSwing();
    await typeNote(FIRST_NOTE);

    await returnToFirstScreen();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(FIRST_NOTE);
  });

  it('shows the corrected stroke side', async () => {
    await reopenSwing();
    await selectOption('Backhand');

    await returnToFirstScreen();

    expect(screen.getByRole('radio', { name: 'Backhand' })).toBeChecked();
  });

  it('shows a stroke side that the second screen reverted', async () => {
    await selectOption('Backhand');
    await reopenSwing();
    await selectOption('Forehand');

    await returnToFirstScreen();

    expect(screen.getByRole('radio', { name: 'Forehand' })).toBeChecked();
  });

  it('does not show the swing after its deletion', async () => {
    await deleteOnSecondScreen();

    await pressButton('Back');

    expect(screen.queryByLabelText('Max speed, 95.0 km/h')).not.toBeOnTheScreen();
  });

  it('shows the deleted swing again after Undo', async () => {
    await deleteOnSecondScreen();
    await pressButton('Back');

    await pressButton('Undo');

    expect(screen.getByLabelText('Max speed, 95.0 km/h')).toBeOnTheScreen();
  });
});
