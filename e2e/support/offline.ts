import type { Response } from '@playwright/test';

import type { AppFixtures } from './appDriver';

/**
 * Launches the app, disconnects the network, and returns an array that collects the URL of each
 * later request. The fonts that loaded at launch stay available, as in a phone's app bundle,
 * because the browser's image capture reads them again.
 */
export async function openAppOffline({ app, page }: AppFixtures): Promise<string[]> {
  const fontResponsesByUrl = new Map<string, Response>();
  page.on('response', (response) => {
    if (response.request().resourceType() === 'font') {
      fontResponsesByUrl.set(response.url(), response);
    }
  });
  await app.openApp();

  const requestedUrls: string[] = [];
  const launchFontsByUrl = new Map(fontResponsesByUrl);
  await page.route('**', async (route, request) => {
    const fontResponse = launchFontsByUrl.get(request.url());
    if (fontResponse) return route.fulfill({ body: await fontResponse.body() });
    requestedUrls.push(request.url());
    return route.abort('internetdisconnected');
  });
  await page.context().setOffline(true);
  return requestedUrls;
}
