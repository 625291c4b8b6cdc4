import { usePathname, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/hooks/useStores';
import { isErrorToast, SWING_TOAST_KEY, type Toast } from '@/store/toasts/toastStore';
import { SPACING, TAB_BAR_HEIGHT, TIGHT_SPACING } from '@/theme/metrics';

import { MessageToastCard } from './MessageToastCard';
import { SwingToastCard } from './SwingToastCard';

function renderToast(toast: Toast): ReactNode {
  return toast.kind === 'swing' ? (
    <SwingToastCard key={toast.key} toast={toast} />
  ) : (
    <MessageToastCard key={toast.key} toast={toast} />
  );
}

/**
 * Measure shows only the latest toast, over its header, so that the sport chips and Stop stay free.
 * Other screens stack the messages at the bottom, and show no swing toast.
 */
export function ToastHost(): ReactNode {
  const allToasts = useToastStore((state) => state.toasts);
  const isSheetOpen = useToastStore((state) => state.openSheetCount > 0);
  const footerHeight = useToastStore((state) => state.footer?.height);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const insets = useSafeAreaInsets();
  const [firstSegment] = useSegments();
  const isOnMeasure = usePathname() === '/';

  // Back on Measure, the toast could be about a swing that was deleted on the other screen.
  useEffect(() => dismissToast(SWING_TOAST_KEY), [dismissToast, isOnMeasure]);

  const toasts = isSheetOpen ? allToasts.filter((toast) => !isErrorToast(toast)) : allToasts;
  const visibleToasts = isOnMeasure
    ? toasts.slice(-1)
    : toasts.filter((toast) => toast.kind === 'message');
  const tabBarHeight = firstSegment === '(tabs)' ? TAB_BAR_HEIGHT : 0;
  const position = isOnMeasure
    ? { top: insets.top + TIGHT_SPACING.xs }
    : { bottom: footerHeight ?? insets.bottom + tabBarHeight + SPACING.sm };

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
