import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme/metrics';

import { useSurfaceStyles } from '../cards/useSurfaceStyles';
import { Icon, type Glyph } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Touchable } from '../Touchable';

interface HeaderActionProps {
  glyph: Glyph;
  accessibilityLabel: string;
  onPress: () => void;
  /** Marks the screen's main action with the accent colour. */
  isPrimary?: boolean;
}

/** A round icon button for the `accessory` of a screen header. */
export function HeaderAction({
  glyph,
  isPrimary,
  ...touchableProps
}: HeaderActionProps): ReactNode {
  const { surface, selected } = useSurfaceStyles();

  return (
    <Touchable
      style={[surface, layoutStyles.centered, styles.action, isPrimary && selected]}
      {...touchableProps}
    >
      <Icon glyph={glyph} size="md" color={isPrimary ? 'accentText' : 'textSecondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { borderRadius: RADIUS.full },
});
