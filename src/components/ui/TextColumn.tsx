import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

const DEFAULT_MIN_WIDTH = 110;

interface TextColumnProps extends ViewProps {
  /** At the default text size. */
  minWidth?: number;
}

/**
 * Takes the free width of a wrapping row. Its minimum width grows with the system text size, so
 * large text moves its neighbours to the next line instead of breaking words.
 */
export function TextColumn({
  minWidth = DEFAULT_MIN_WIDTH,
  style,
  ...viewProps
}: TextColumnProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  // `maxWidth` replaces `flexShrink`: Yoga ignores the `flexBasis` of a row's only child that both
  // grows and shrinks, so the row would never wrap.
  return (
    <View
      style={[{ flexGrow: 1, flexBasis: minWidth * fontScale, maxWidth: '100%' }, style]}
      {...viewProps}
    />
  );
}
