import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { closeScreen } from '../../shell/navigation';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';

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
  const { translate, direction } = useLocalization();
  const isCompact = useIsCompactScreen();

  return (
    <Row gap="md" style={[styles.header, styles.backHeader]}>
      <IconButton
        glyph={direction === 'rtl' ? ChevronRight : ChevronLeft}
        color="textPrimary"
        accessibilityLabel={translate('common.back')}
        onPress={closeScreen}
      />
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
