import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

/** The bordered surface of a card, for controls that look like one. */
export const useSurfaceStyles = createStylesHook((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.md,
  },
  padded: { padding: SPACING.md, gap: SPACING.sm },
  selected: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
}));
