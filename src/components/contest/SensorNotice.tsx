import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStore } from '@/hooks/useStores';

import { Banner } from '../ui/cards/Banner';

export function useHasSensors(): boolean {
  return useMeasurementStore((state) => state.sensorAvailability !== 'unavailable');
}

/** Says why this phone cannot measure a contest. Renders nothing if it can. */
export function SensorNotice(): ReactNode {
  const { translate } = useLocalization();
  if (useHasSensors()) return null;

  return (
    <Banner
      tone="error"
      title={translate('measure.sensorsUnavailable')}
      message={translate('measure.sensorsUnavailableHint')}
    />
  );
}
