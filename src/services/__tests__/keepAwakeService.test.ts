import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwakeService } from '../keepAwakeService';
import { waitForWarning } from './waitForWarning';

jest.mock('expo-keep-awake');

// The native modules keep the screen on while their set of tags is not empty.
const activeTags = new Set<string | undefined>();
const missingActivityError = new Error('The current activity is no longer available');

function isScreenKeptOn() {
  return activeTags.size > 0;
}

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    activeTags.delete(tag);
  });
});

describe('createKeepAwakeService', () => {
  it('keeps the screen on while a lock is held', () => {
    createKeepAwakeService().acquireWakeLock();

    expect(isScreenKeptOn()).toBe(true);
  });

  it('lets the screen turn off once the lock is released', () => {
    const releaseWakeLock = createKeepAwakeService().acquireWakeLock();

    releaseWakeLock();

    expect(isScreenKeptOn()).toBe(false);
  });

  it('keeps the screen on when one of two locks is released', () => {
    const keepAwake = createKeepAwakeService();
    const releaseFirstLock = keepAwake.acquireWakeLock();
    keepAwake.acquireWakeLock();

    releaseFirstLock();

    expect(isScreenKeptOn()).toBe(true);
  });

  it('handles a native rejection on acquire', async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(missingActivityError);

    createKeepAwakeService().acquireWakeLock();

    expect(await waitForWarning()).toContain(missingActivityError);
  });

  it('handles a native rejection on release', async () => {
    jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(missingActivityError);
    const releaseWakeLock = createKeepAwakeService().acquireWakeLock();

    releaseWakeLock();

    expect(await waitForWarning()).toContain(missingActivityError);
  });
});
