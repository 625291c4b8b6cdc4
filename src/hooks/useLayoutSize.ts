import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the size of the view that receives `onLayout`. Both are 0 before the first layout. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });

  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports a width of 0. Keeping its last size avoids a blank frame on return.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);

  return { ...size, onLayout };
}
