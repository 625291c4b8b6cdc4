import { screen } from '@testing-library/react-native';

import { createFakeLocale } from '@dev/fakes/fakeLocale';
import type { FakeServices } from '@dev/fakes/fakeServices';
import { buildPlayer, buildSession, buildSwing } from '@dev/fixtures/builders';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton, selectOption } from '@dev/testing/screenSteps';

const swing = buildSwing({ maxSpeedKmh: 99.1 });

async function exportRows({ files, share }: Pick<FakeServices, 'files' | 'share'>) {
  await pressButton('Export CSV');
  return files.readCacheFile(share.sharedFiles[0].uri).trim().split('\r\n').slice(1);
}

function renderInRegion(languageTag: string) {
  return renderApp({
    url: '/data',
    swings: [swing],
    settings: { language: 'en' },
    services: { locale: createFakeLocale({ languageTags: [languageTag] }) },
  });
}

describe('the CSV export', () => {
  it.each([
    ['en-GB', ',99.1,'],
    ['de-DE', ';99,1;'],
  ])('on a device set to %s writes %s by default', async (languageTag, expectedText) => {
    const { services } = await renderInRegion(languageTag);

    expect(await exportRows(services)).toEqual([expect.stringContaining(expectedText)]);
  });

  it('offers decimal points in a region with decimal commas', async () => {
    const { services } = await renderInRegion('de-DE');

    await selectOption('Decimal point');

    expect(await exportRows(services)).toEqual([expect.stringContaining(',99.1,')]);
  });

  it('offers no choice of player while there is only one', async () => {
    await renderInRegion('en-GB');

    expect(screen.queryByText('All players')).toBeNull();
  });

  it("exports one player's swings, with the name and the title", async () => {
    const maya = buildPlayer({ name: 'Maya' });
    const session = buildSession({ playerId: maya.id, title: 'Serves' });
    const { services } = await renderApp({
      url: '/data',
      otherPlayers: [maya],
      sessions: [session],
      swings: [swing, buildSwing({ playerId: maya.id, sessionId: session.id })],
    });

    await pressButton(/^Players to include/);
    await selectOption(/^Maya/);

    expect(await exportRows(services)).toEqual([
      expect.stringContaining(`,Maya,${maya.id},Serves,`),
    ]);
  });
});
