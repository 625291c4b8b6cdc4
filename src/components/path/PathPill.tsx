import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon, type Glyph } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

export const PILL_HEIGHT = 34;

interface PathPillProps extends ComponentProps<typeof Touchable> {
  glyph: Glyph;
  label: string;
}

/** A small control inside a full-size touch target. `aria-checked` highlights it. */
export function PathPill({ glyph, label, style, ...touchableProps }: PathPillProps): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const isChecked = touchableProps['aria-checked'] === true;
  const color = isChecked ? 'accentText' : 'textSecondary';

  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <Row style={[surface, styles.pill, isChecked && selected]}>
        <Icon glyph={glyph} size="sm" color={color} />
        <AppText variant="iconLabel" color={color} align="center" style={layoutStyles.shrink}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: PILL_HEIGHT,
    justifyContent: 'center',
    columnGap: TIGHT_SPACING.sm,
    paddingHorizontal: TIGHT_SPACING.md,
    borderRadius: RADIUS.lg,
  },
});
