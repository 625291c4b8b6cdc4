import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { layoutStyles } from './layoutStyles';
import { ScreenScrollView } from './Screen';
import type { LabelledAction } from './TextButton';

const MEDALLION_SIZE = 148;
const MARK_SIZE = 66;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the Velarc mark. */
  glyph?: Glyph;
  action: LabelledAction;
}

/** Fills a screen that has no content, or failed to load it, and offers the next step. */
export function EmptyState({ title, message, glyph, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();

  return (
    <ScreenScrollView contentContainerStyle={[layoutStyles.centered, styles.content]}>
      <View aria-hidden style={[layoutStyles.centered, styles.medallion]}>
        {glyph ? (
          <Icon glyph={glyph} size="xl" color="accentText" />
        ) : (
          <BrandMark size={MARK_SIZE} />
        )}
      </View>
      <AppText variant="headerTitle" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      <Button {...action} style={styles.button} />
    </ScreenScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SPACING.xxl + SPACING.sm, paddingBottom: SPACING.xxl * 2 },
  medallion: {
    width: MEDALLION_SIZE,
    height: MEDALLION_SIZE,
    marginBottom: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.accentMuted,
    borderRadius: MEDALLION_SIZE / 2,
    borderStyle: 'dashed',
    borderWidth: BORDER_WIDTH,
  },
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
}));
