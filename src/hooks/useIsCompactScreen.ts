import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The safe-area height that Measure needs in its regular form. */
const MIN_REGULAR_HEIGHT = 720;

export function useIsCompactScreen(): boolean {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < MIN_REGULAR_HEIGHT;
}
