import Check from 'lucide-react-native/icons/check';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useColors } from '@/hooks/useTheme';
import type { LinkStatus } from '@/logic/watch/linkState';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import { LINK_STATUS_COLORS } from './linkStatusColors';
import { Icon, type Glyph } from '../ui/Icon';
import { Row } from '../ui/Row';

const STATUS_GLYPHS: Record<LinkStatus, Glyph> = {
  notPaired: Link2Off,
  connected: Check,
  notConnected: X,
};

/** A decorative picture of the phone, the watch and the link between them. */
export function LinkDiagram({ status }: { status: LinkStatus }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const statusColor = LINK_STATUS_COLORS[status];
  const isConnected = status === 'connected';
  const lineStyle = [styles.line, isConnected && styles.connectedLine];

  return (
    <Row aria-hidden style={styles.diagram}>
      <Icon glyph={Smartphone} size="xl" color="accentText" />
      <View style={lineStyle} />
      <View style={[styles.marker, { borderColor: colors[statusColor] }]}>
        <Icon glyph={STATUS_GLYPHS[status]} size="md" color={statusColor} />
      </View>
      <View style={lineStyle} />
      <Icon glyph={Watch} size="xl" color={isConnected ? 'accentText' : 'textSecondary'} />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  diagram: { justifyContent: 'center', paddingVertical: SPACING.sm },
  line: {
    width: SPACING.xxl,
    height: 2 * BORDER_WIDTH,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  connectedLine: { backgroundColor: colors.success },
  marker: { padding: SPACING.sm, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.full },
}));
