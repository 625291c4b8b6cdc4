import { buildSession } from '@dev/fixtures/builders';

import {
  createBackupText,
  getSessions,
  launchSeededApp,
  relaunchApp,
  restoreBackup,
} from '../../__tests__/testApp';

const session = buildSession();

beforeEach(() => jest.useFakeTimers());

describe('restoring a titled session', () => {
  it.each([
    ['adds the session with its title', [], 'New grip'],
    ['adds a title that the phone lacks', [session], 'New grip'],
    ["keeps the phone's title", [{ ...session, title: 'Serves' }], 'Serves'],
  ])('%s', async (_, sessions, expectedTitle) => {
    const backupText = await createBackupText({ sessions: [{ ...session, title: 'New grip' }] });
    const app = await launchSeededApp({ sessions });

    await restoreBackup(app, backupText);

    expect(getSessions(await relaunchApp(app))).toMatchObject([{ title: expectedTitle }]);
  });
});
