import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from './createId';
import type { KeepAwakeService } from './types';
import { warnOnRejection } from './warnOnRejection';

export function createKeepAwakeService(): KeepAwakeService {
  return {
    acquireWakeLock() {
      // The screen stays on while any tag is active, so each lock needs its own.
      const tag = createId();
      warnOnRejection('activateKeepAwakeAsync', activateKeepAwakeAsync(tag));
      return () => warnOnRejection('deactivateKeepAwake', deactivateKeepAwake(tag));
    },
  };
}
