import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useStores } from '@/hooks/useStores';

import { openSession } from '../shell/navigation';

/** Opens a workout's summary when its last swing arrives while the calling screen is uncovered. */
export function useSummaryOnCompletion(): void {
  const { workoutStore, sessionStore, toastStore } = useStores();

  useFocusEffect(
    useCallback(
      () =>
        workoutStore.subscribe((_state, { activeWorkout: previousSession }) => {
          if (!previousSession || toastStore.getState().openSheetCount > 0) return;
          const session = sessionStore.getState().sessionsById.get(previousSession.id);
          if (session?.workout?.status === 'completed') openSession(session.id);
        }),
      [workoutStore, sessionStore, toastStore],
    ),
  );
}
