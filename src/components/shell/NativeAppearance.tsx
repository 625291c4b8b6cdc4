import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { useSettingsStore } from '@/hooks/useStores';
import { FOLLOW_DEVICE } from '@/logic/models/settings';

/**
 * Applies the appearance setting to the views that the system draws, such as the language picker,
 * scroll indicators and text menus. Each phone entry point renders it as a child of `App`.
 */
export function NativeAppearance(): ReactNode {
  const appearance = useSettingsStore((state) => state.settings.appearance);

  useEffect(() => {
    Appearance.setColorScheme(appearance === FOLLOW_DEVICE ? 'unspecified' : appearance);
  }, [appearance]);

  return null;
}
