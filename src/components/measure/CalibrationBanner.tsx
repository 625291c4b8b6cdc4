import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useCalibrationStore, useMeasurementStore } from '@/hooks/useStores';

import { openCalibration } from '../shell/navigation';
import { Banner } from '../ui/cards/Banner';

/** Offers calibration until one is saved. The phone's offsets do not apply to the watch. */
export function CalibrationBanner(): ReactNode {
  const { translate } = useLocalization();
  const isCalibrated = useCalibrationStore((state) => state.calibration !== null);
  const source = useMeasurementStore((state) => state.source);
  if (isCalibrated || source === 'watch') return null;

  return (
    <Banner
      glyph={LocateFixed}
      message={translate('measure.calibrationBanner')}
      action={{ label: translate('calibration.calibrate'), onPress: openCalibration }}
    />
  );
}
