import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { closeScreen } from '../../shell/navigation';
import { AppText } from '../AppText';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';
import { UserText } from '../UserText';
import { BackButton } from './BackButton';

/** The header does not scroll, and at 200 % it would take a third of a small screen. */
const MAX_SUBTITLED_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  /** Shown at the trailing edge, such as `HeaderAction` buttons. */
  accessory?: ReactNode;
}

/** The row of a `ScreenHeader`, for a header with other contents. */
export function HeaderBar({ style, ...viewProps }: ViewProps): ReactNode {
  const isCompact = useIsCompactScreen();
  return (
    <Row
      isJustified
      style={[styles.header, isCompact && styles.compactHeader, style]}
      {...viewProps}
    />
  );
}

/** The header of a tab or a modal. */
export function ScreenHeader({ title, accessory }: ScreenHeaderProps): ReactNode {
  const isCompact = useIsCompactScreen();

  return (
    <HeaderBar>
      <AppText role="heading" variant={isCompact ? 'headerTitle' : 'screenTitle'}>
        {title}
      </AppText>
      {accessory}
    </HeaderBar>
  );
}

interface SubtitledHeaderProps extends Partial<ScreenHeaderProps> {
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
}

/** The header of a pushed screen. */
export function BackHeader(props: Omit<SubtitledHeaderProps, 'leading'>): ReactNode {
  return <SubtitledHeader leading={<BackButton onPress={closeScreen} />} {...props} />;
}

/** A header with a smaller title, which leaves room for a second line. */
export function SubtitledHeader({
  leading,
  title,
  subtitle,
  accessory,
}: SubtitledHeaderProps): ReactNode {
  const isCompact = useIsCompactScreen();

  return (
    <Row gap="md" style={[styles.header, styles.subtitledHeader]}>
      {leading}
      <View style={layoutStyles.fill}>
        {title !== undefined && (
          <UserText
            maxFontSizeMultiplier={MAX_SUBTITLED_FONT_SCALE}
            role="heading"
            variant={isCompact ? 'sectionTitle' : 'headerTitle'}
          >
            {title}
          </UserText>
        )}
        {subtitle !== undefined && (
          <UserText
            maxFontSizeMultiplier={MAX_SUBTITLED_FONT_SCALE}
            variant="caption"
            color="textSecondary"
          >
            {subtitle}
          </UserText>
        )}
      </View>
      <Row>{accessory}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.lg,
    alignContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  compactHeader: { minHeight: MIN_TOUCH_SIZE + SPACING.sm },
  subtitledHeader: { paddingBottom: SPACING.sm },
});
