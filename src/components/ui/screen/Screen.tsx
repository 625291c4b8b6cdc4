import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useToastStore } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { SPACING } from '@/theme/metrics';

import { ArcBackdrop } from '../brand/ArcBackdrop';
import { layoutStyles } from '../layoutStyles';

/** The background of every screen. Its children start below the status bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ArcBackdrop />
      {children}
    </View>
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Keeps the content clear of the home indicator, on a screen with no tab bar or footer. */
  hasBottomInset?: boolean;
}

export function ScreenScrollView({
  hasBottomInset,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasBottomInset ? insets.bottom : 0);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/**
 * Keeps a scroll view above Android's keyboard, as `automaticallyAdjustKeyboardInsets` does on iOS.
 * An edge-to-edge window is not resized for the keyboard.
 */
export function AndroidKeyboardInset({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={layoutStyles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Extends a child of `ScreenScrollView` to the edges of the screen. */
export function FullBleed({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.fullBleed}>{children}</View>;
}

/** Pins a screen's main action above the home indicator, and keeps toasts above it. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + SPACING.xs, SPACING.lg);
  const { height, onLayout } = useLayoutSize();
  const isFocused = useIsFocused();
  const registerFooter = useToastStore((state) => state.registerFooter);

  useEffect(() => {
    if (isFocused) return registerFooter(height);
  }, [isFocused, height, registerFooter]);

  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  fullBleed: { marginHorizontal: -SPACING.lg },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
