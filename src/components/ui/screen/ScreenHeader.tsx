import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { closeScreen } from '../../shell/navigation';
import { AppText } from '../AppText';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title: string;
  /** Shown at the trailing edge, such as `HeaderAction` buttons. */
  accessory?: ReactNode;
}

/** The header of a tab or a modal. */
export function ScreenHeader({ title, accessory }: ScreenHeaderProps): ReactNode {
  const isCompact = useIsCompactScreen();

  return (
    <Row isJustified style={[styles.header, isCompact && styles.compactHeader]}>
      <AppText role="heading" variant={isCompact ? 'headerTitle' : 'screenTitle'}>
        {title}
      </AppText>
      {accessory}
    </Row>
  );
}

interface BackHeaderProps extends Partial<ScreenHeaderProps> {
  subtitle?: string;
}

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, accessory }: BackHeaderProps): ReactNode {
  const isCompact = useIsCompactScreen();

  return (
    <Row gap="md" style={[styles.header, styles.backHeader]}>
      <BackButton onPress={closeScreen} />
      <View style={layoutStyles.fill}>
        {title !== undefined && (
          <AppText role="heading" variant={isCompact ? 'sectionTitle' : 'headerTitle'}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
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
  backHeader: { paddingBottom: SPACING.sm },
});
