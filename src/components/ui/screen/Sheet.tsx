import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';

import { SheetErrors } from '../../toasts/SheetErrors';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { UserText } from '../UserText';
import { BackButton } from './BackButton';

export interface SheetVisibilityProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called when the sheet has left the screen, after its closing animation. */
  onDismiss?: () => void;
}

interface SheetProps extends SheetVisibilityProps {
  title: string;
  /** Adds a back button, for a sheet that has replaced its contents with a second page. */
  onBack?: () => void;
  /** Stays in view under `children`, which scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * `Modal` calls its own `onDismiss` only on iOS, but on every platform it unmounts its children
 * when it has been dismissed.
 */
function DismissListener({ onDismiss }: Pick<SheetProps, 'onDismiss'>): ReactNode {
  const handleUnmount = useEffectEvent(() => onDismiss?.());
  useEffect(() => () => handleUnmount(), []);
  return null;
}

/** A bottom sheet. Android's back button calls `onBack` on a second page, and otherwise `onClose`. */
export function Sheet({
  isVisible,
  onClose,
  onDismiss,
  onBack,
  title,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { translate, direction } = useLocalization();
  const bottomInsetStyle = { paddingBottom: insets.bottom + SPACING.lg };

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onBack ?? onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <DismissListener onDismiss={onDismiss} />
      <Touchable
        aria-hidden
        accessibilityLabel={translate('common.close')}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
        pressedStyle={null}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { direction, paddingTop: insets.top + SPACING.sm }]}
      >
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          onAccessibilityEscape={onBack ?? onClose}
          style={styles.sheet}
        >
          <Row gap="lg" style={styles.header}>
            {onBack && <BackButton onPress={onBack} />}
            <UserText role="heading" variant="sectionTitle" style={layoutStyles.fill}>
              {title}
            </UserText>
            <IconButton
              glyph={X}
              accessibilityLabel={translate('common.close')}
              onPress={onClose}
            />
          </Row>
          <SheetErrors />
          <ScrollView
            key={onBack ? 'secondPage' : 'firstPage'}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomInsetStyle]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, bottomInsetStyle]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* Blocks touches during the closing animation, in which the controls are still mounted. */}
      {!isVisible && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
