import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';

export interface SheetVisibilityProps {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetVisibilityProps {
  title: string;
  children: ReactNode;
}

/** A bottom sheet. The scrim, the close button and Android's back button call `onClose`. */
export function Sheet({ isVisible, onClose, title, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { translate, direction } = useLocalization();

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { direction, paddingTop: insets.top + SPACING.sm }]}
      >
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <Row gap="lg" style={styles.header}>
            <AppText role="heading" variant="sectionTitle" style={layoutStyles.fill}>
              {title}
            </AppText>
            <IconButton
              glyph={X}
              accessibilityLabel={translate('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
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
}));
