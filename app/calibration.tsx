import CircleOff from 'lucide-react-native/icons/circle-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { CalibrationSteps } from '@/components/calibration/CalibrationSteps';
import { IconButton } from '@/components/IconButton';
import { closeScreen } from '@/components/navigation';
import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStore } from '@/hooks/useStores';

export default function CalibrationScreen(): ReactNode {
  const { translate } = useLocalization();
  const sensorAvailability = useMeasurementStore((state) => state.sensorAvailability);

  return (
    <Screen>
      <ScreenHeader
        title={translate('calibration.title')}
        accessory={
          <IconButton
            glyph={X}
            accessibilityLabel={translate('common.close')}
            onPress={closeScreen}
          />
        }
      />
      {sensorAvailability === 'unavailable' ? (
        <EmptyState
          glyph={CircleOff}
          title={translate('measure.sensorsUnavailable')}
          message={translate('measure.sensorsUnavailableHint')}
          action={{ label: translate('common.goBack'), onPress: closeScreen }}
        />
      ) : (
        <CalibrationSteps />
      )}
    </Screen>
  );
}
