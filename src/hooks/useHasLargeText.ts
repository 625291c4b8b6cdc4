import { useWindowDimensions } from 'react-native';

/** Returns true if the system text size is above its default. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1;
}
