import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/hooks/useStores';
import type { Toast } from '@/store/toasts/toastStore';
import { BUTTON_HEIGHT, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { MessageToastCard } from './MessageToastCard';
import { SwingToastCard } from './SwingToastCard';

/** Clears both the tab bar and a screen's pinned button. */
const BOTTOM_OFFSET = BUTTON_HEIGHT + SPACING.xl;

function renderToast(toast: Toast): ReactNode {
  return toast.kind === 'swing' ? (
    <SwingToastCard key={toast.key} toast={toast} />
  ) : (
    <MessageToastCard key={toast.key} toast={toast} />
  );
}

/**
 * Stacks toasts at the bottom of the screen. Measure shows only the latest one, over its title, so
 * that the sport chips and Stop stay free.
 */
export function ToastHost(): ReactNode {
  const toasts = useToastStore((state) => state.toasts);
  const insets = useSafeAreaInsets();
  const isOnMeasure = usePathname() === '/';
  const position = isOnMeasure
    ? { top: insets.top + TIGHT_SPACING.xs }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  const visibleToasts = isOnMeasure ? toasts.slice(-1) : toasts;

  return <View style={[styles.host, position]}>{visibleToasts.map(renderToast)}</View>;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
