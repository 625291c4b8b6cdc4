import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { BORDER_WIDTH, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';

export const TOAST_MIN_HEIGHT = 48;

interface ToastSurfaceProps {
  /** Read out by screen readers when the toast appears or changes. */
  announcement: string;
  borderColor: ColorName;
  children: ReactNode;
}

export function ToastSurface({
  announcement,
  borderColor,
  children,
}: ToastSurfaceProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();

  useAnnouncement(announcement);

  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[styles.surface, { borderColor: colors[borderColor] }]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    minHeight: TOAST_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
