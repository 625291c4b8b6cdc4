import { useEffect } from 'react';

import { useStores } from '@/hooks/useStores';

import type { DevEnvironment } from './devEnvironment';

/** Applies a change of sensor options to the app, which checks its sensors only at launch. */
export function useSensorOptions({ optionsStore }: DevEnvironment): void {
  const { measurementStore } = useStores();

  useEffect(
    () =>
      optionsStore.subscribe((options, previousOptions) => {
        const { checkSensors, stopMeasuring } = measurementStore.getState();
        if (options.isSimulated !== previousOptions.isSimulated) stopMeasuring();
        void checkSensors();
      }),
    [optionsStore, measurementStore],
  );
}
