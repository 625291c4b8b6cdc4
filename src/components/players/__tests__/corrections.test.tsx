import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlayer, buildSession, buildSwing } from '@dev/fixtures/builders';
import { readStorage } from '@dev/testing/readStorage';
import { renderApp } from '@dev/testing/renderApp';
import { getButton, pressButton, selectOption } from '@dev/testing/screenSteps';

const leo = buildPlayer({ name: 'Leo', handed: 'left' });
const session = buildSession({ title: 'Serves' });
const swing = buildSwing({ sessionId: session.id, strokeSide: 'forehand' });
const FAMILY = { otherPlayers: [leo], sessions: [session], swings: [swing] };

async function selectAction(label: string) {
  await pressButton('More actions');
  await pressButton(label);
}

async function moveToLeo() {
  await selectAction('Move to another player');
  await selectOption(/^Leo/);
}

async function renderSession() {
  const { services } = await renderApp({ ...FAMILY, url: '/history' });
  await pressButton(/^Tennis session/);
  return services.storage;
}

async function enterTitle(text: string) {
  await selectAction('Edit title');
  fireEvent.changeText(screen.getByLabelText('Title'), text);
}

describe('moving a swing', () => {
  it('shows the new player and the corrected side', async () => {
    await renderApp({ ...FAMILY, url: `/swing/${swing.id}` });

    await moveToLeo();

    expect(screen.getByText(/^Leo · /)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Backhand' })).toBeChecked();
  });

  it('keeps a side that the user has set', async () => {
    await renderApp({ ...FAMILY, url: `/swing/${swing.id}` });
    await selectOption('Backhand');

    await moveToLeo();

    expect(screen.getByRole('radio', { name: 'Backhand' })).toBeChecked();
  });
});

describe('the session menu', () => {
  it('stays on a moved session, under its new player', async () => {
    await renderSession();

    await moveToLeo();

    expect(screen.getByText(/^Leo · Tennis · /)).toBeVisible();
  });

  it('offers no move while there is only one player', async () => {
    await renderApp({ ...FAMILY, otherPlayers: [], url: `/session/${session.id}` });

    await pressButton('More actions');

    expect(screen.queryByText('Move to another player')).toBeNull();
  });

  it('shows a new title in History', async () => {
    await renderSession();
    await enterTitle('New grip');

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText(/^New grip · /)).toBeVisible();
  });

  it('removes a title that is saved empty', async () => {
    const storage = await renderSession();
    await enterTitle(' ');

    await pressButton('Save');

    expect((await readStorage(storage)).sessions[0].title).toBeUndefined();
  });

  it('rejects a title of more than 30 characters', async () => {
    await renderSession();

    await enterTitle('a'.repeat(31));

    expect(getButton('Save')).toBeDisabled();
  });

  it('returns to History after a deletion', async () => {
    await renderSession();

    await selectAction('Delete session');

    expect(screen.getByText(/^No swings yet/)).toBeVisible();
  });

  it('restores a deleted session on Undo', async () => {
    await renderSession();
    await selectAction('Delete session');

    await pressButton('Undo');

    expect(screen.getByText(/^Serves · /)).toBeVisible();
  });
});
