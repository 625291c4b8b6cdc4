import { buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { renderApp } from '@dev/testing/renderApp';
import { captureSharedView } from '@dev/testing/screenSteps';

const maya = buildPlayer({ name: 'Maya' });
const swing = buildSwing({ playerId: maya.id });

it.each([
  ['swing', `/swing/${swing.id}`, 'Share'],
  ['session', `/session/${swing.sessionId}`, 'Share session'],
])(
  'names the owner of a %s on its card while another player is selected',
  async (_, url, buttonName) => {
    const { services } = await renderApp({ url, otherPlayers: [maya], swings: [swing] });

    expect(await captureSharedView(services, buttonName)).toHaveTextContent(/Maya/);
  },
);

it('names nobody on the card of a player without a name', async () => {
  const ownSwing = buildSwing();
  const { services } = await renderApp({ url: `/swing/${ownSwing.id}`, swings: [ownSwing] });

  expect(await captureSharedView(services, 'Share')).not.toHaveTextContent(/You/);
});
