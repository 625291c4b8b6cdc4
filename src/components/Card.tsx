import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Row } from './Row';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite `title`. A string is set as a caption. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, style, children, ...viewProps }: CardProps): ReactNode {
  const styles = useSurfaceStyles();

  return (
    <View style={[styles.surface, styles.padded, style]} {...viewProps}>
      {title !== undefined && (
        <Row isJustified>
          <AppText variant="label" color="textSecondary">
            {title}
          </AppText>
          {typeof accessory === 'string' ? (
            <AppText variant="caption" color="textSecondary">
              {accessory}
            </AppText>
          ) : (
            accessory
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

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
