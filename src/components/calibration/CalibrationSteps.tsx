import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalization } from '@/hooks/useLocalization';
import { CALIBRATION_DURATION_MS } from '@/logic/motion/calibration';
import { MS_PER_S } from '@/logic/motion/physics';
import { SPACING } from '@/theme/metrics';

import { CalibrationDial } from './CalibrationDial';
import { useCalibrationFlow } from './useCalibrationFlow';
import { closeScreen } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenFooter, ScreenScrollView } from '../ui/screen/Screen';

export function CalibrationSteps(): ReactNode {
  const { translate } = useLocalization();
  const { status, startSampling } = useCalibrationFlow();
  const title = translate(`calibration.${status}.title`);

  useAnnouncement(title);

  function renderButton(): ReactNode {
    switch (status) {
      case 'ready':
        return <Button label={translate('calibration.calibrate')} onPress={startSampling} />;
      case 'sampling':
        return (
          <Button variant="secondary" label={translate('common.cancel')} onPress={closeScreen} />
        );
      case 'saved':
        return <Button label={translate('common.done')} onPress={closeScreen} />;
      default:
        return <Button label={translate('common.retry')} onPress={startSampling} />;
    }
  }

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <CalibrationDial status={status} />
        <View style={styles.instructions}>
          <AppText role="heading" variant="headerTitle" align="center">
            {title}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary" align="center">
            {translate(`calibration.${status}.body`, {
              seconds: CALIBRATION_DURATION_MS / MS_PER_S,
            })}
          </AppText>
        </View>
      </ScreenScrollView>
      <ScreenFooter>{renderButton()}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'space-evenly' },
  // The minimum keeps the dial in place as the instructions change length.
  instructions: { minHeight: 112, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
