import { getSelectedPlayer, getSessions, launchApp, relaunchApp } from '@/store/__tests__/testApp';

import { importDemoProgramme } from '../importDemoProgramme';

beforeEach(() => jest.useFakeTimers());

it('stores ten completed workouts in the programme of the selected player', async () => {
  const app = await launchApp();

  await importDemoProgramme(app);

  const relaunchedApp = await relaunchApp(app);
  const programme = { id: getSelectedPlayer(relaunchedApp).programmeIds.tennis };
  expect(getSessions(relaunchedApp)).toMatchObject(
    Array<object>(10).fill({ workout: { status: 'completed', plan: { programme } } }),
  );
});
