import { StyleSheet, type ViewStyle } from 'react-native';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Lets text inside a row wrap instead of overflowing. */
  shrink: { flexShrink: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** Covers the parent without intercepting its touches. */
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

/** Keeps a time axis or a gauge left to right in every language. */
export const LEFT_TO_RIGHT_STYLE: ViewStyle = { direction: 'ltr' };
