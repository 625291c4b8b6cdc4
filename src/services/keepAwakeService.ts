import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from './createId';
import { logRejection } from './errorLog';
import type { KeepAwakeService } from './types';

export function createKeepAwakeService(): KeepAwakeService {
  return {
    acquireWakeLock() {
      // The screen stays on while any tag is active, so each lock needs its own.
      const tag = createId();
      logRejection('activateKeepAwakeAsync', activateKeepAwakeAsync(tag));
      return () => logRejection('deactivateKeepAwake', deactivateKeepAwake(tag));
    },
  };
}
