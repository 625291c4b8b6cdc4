import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useCalibrationStore, useMeasurementStore } from '@/hooks/useStores';
import { CALIBRATION_DURATION_MS } from '@/logic/motion/calibration';
import { MS_PER_S } from '@/logic/motion/physics';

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
      message={translate('measure.calibrationBanner', {
        count: CALIBRATION_DURATION_MS / MS_PER_S,
      })}
      action={{ label: translate('calibration.calibrate'), onPress: openCalibration }}
    />
  );
}
