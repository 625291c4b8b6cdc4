import CircleOff from 'lucide-react-native/icons/circle-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { CalibrationSteps } from '@/components/calibration/CalibrationSteps';
import { closeScreen } from '@/components/shell/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenHeader } from '@/components/ui/screen/ScreenHeader';
import { useHasSensors } from '@/hooks/useHasSensors';
import { useLocalization } from '@/hooks/useLocalization';

export default function CalibrationScreen(): ReactNode {
  const { translate } = useLocalization();
  const hasSensors = useHasSensors();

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
      {hasSensors ? (
        <CalibrationSteps />
      ) : (
        <EmptyState
          glyph={CircleOff}
          title={translate('measure.sensorsUnavailable')}
          message={translate('measure.sensorsUnavailableHint')}
          action={{ label: translate('common.goBack'), onPress: closeScreen }}
        />
      )}
    </Screen>
  );
}
