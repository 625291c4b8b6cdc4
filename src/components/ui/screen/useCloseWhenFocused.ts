import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { closeScreen } from '../../shell/navigation';

/** Closes this screen once `isFinished`, and never one that the user has opened in the meantime. */
export function useCloseWhenFocused(isFinished: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (isFinished) closeScreen();
    }, [isFinished]),
  );
}
