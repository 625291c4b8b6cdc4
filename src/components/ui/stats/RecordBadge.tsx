import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';

export function RecordBadge({ label }: { label: string }): ReactNode {
  const styles = useStyles();

  return (
    <Row gap="xs" style={styles.badge}>
      <Icon glyph={Trophy} size="sm" color="onAccent" />
      <AppText variant="captionStrong" color="onAccent" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    paddingHorizontal: TIGHT_SPACING.md,
    paddingVertical: 3,
    backgroundColor: colors.accent,
    borderRadius: RADIUS.full,
  },
}));
