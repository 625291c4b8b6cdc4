import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppearanceService } from './appearanceService';
import { createAppLifecycle } from './appLifecycle';
import { logError } from './errorLog';
import { createFileService } from './fileService';
import { createHapticsService } from './hapticsService';
import { createKeepAwakeService } from './keepAwakeService';
import { createLocaleService } from './localeService';
import { createMotionSource } from './motionSource';
import { createShareService } from './shareService';
import { createSpeechService } from './speechService';
import type { Services } from './types';
import { createUnpairedWatchLink } from './unpairedWatchLink';

/** Creates the phone's adapters. None calls a native module until one of its methods is called. */
export function createDeviceServices(): Services {
  return {
    motionSource: createMotionSource(),
    storage: AsyncStorage,
    watchLink: createUnpairedWatchLink(),
    appLifecycle: createAppLifecycle(),
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    appearance: createAppearanceService(),
    locale: createLocaleService(),
    speech: createSpeechService(),
    share: createShareService(),
    files: createFileService(),
    reportError: logError,
  };
}
