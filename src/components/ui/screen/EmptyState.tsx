import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { BrandMark } from '../brand/BrandMark';
import { Button } from '../Button';
import { Icon, type Glyph } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { ScreenScrollView } from './Screen';
import type { LabelledAction } from '../TextButton';

const ILLUSTRATION_SIZE = 148;
const MARK_SIZE = 66;

/** Keeps the lines of the centred text short. */
const SIDE_PADDING = 40;

/** Moves the content slightly above the middle of the screen. */
const BOTTOM_PADDING = 64;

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
      <View aria-hidden style={[layoutStyles.centered, styles.illustration]}>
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
  content: { paddingHorizontal: SIDE_PADDING, paddingBottom: BOTTOM_PADDING },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginBottom: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.accentMuted,
    borderRadius: ILLUSTRATION_SIZE / 2,
    borderStyle: 'dashed',
    borderWidth: BORDER_WIDTH,
  },
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
}));
