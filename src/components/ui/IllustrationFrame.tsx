import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface IllustrationFrameProps {
  minHeight: number;
  /** An `Svg` whose width and height are 100%. */
  children: ReactNode;
}

/** Gives a decorative drawing the free height of a column. */
export function IllustrationFrame({ minHeight, children }: IllustrationFrameProps): ReactNode {
  return (
    <View aria-hidden style={{ flexGrow: 1, minHeight }}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}
