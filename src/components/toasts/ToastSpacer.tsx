import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToastStore } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { TOAST_MIN_HEIGHT } from './ToastSurface';

/**
 * Ends a scrolling list, so that toasts do not cover its last row. It always has room for one
 * toast, because a list that is scrolled to its end does not follow when its content grows.
 */
export function ToastSpacer(): ReactNode {
  const toastCount = useToastStore((state) => Math.max(state.toasts.length, 1));
  return <View style={{ height: toastCount * (TOAST_MIN_HEIGHT + SPACING.sm) }} />;
}
