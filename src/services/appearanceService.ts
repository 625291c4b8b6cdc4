import { Appearance } from 'react-native';

import { FOLLOW_DEVICE } from '@/logic/models/settings';

import type { AppearanceService } from './types';

export function createAppearanceService(): AppearanceService {
  return {
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === FOLLOW_DEVICE ? 'unspecified' : appearance),
  };
}
