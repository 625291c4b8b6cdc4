import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { isWorkoutError } from '@/logic/watch/linkState';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import type { ControllerProps } from '../watchController';
import { ErrorCard } from './ErrorCard';
import { PhoneIndicator } from './PhoneIndicator';
import { SpeedReading } from './SpeedReading';
import { SportPicker } from './SportPicker';

export function WatchFace({ controller }: ControllerProps): ReactNode {
  const styles = useStyles();
  const { translate, direction } = useLocalization();
  const error = useStore(controller.faceStore, (state) => state.error);
  const isMeasuring = useStore(
    controller.faceStore,
    ({ session }) => session?.state === 'measuring',
  );
  const startLabel = translate(isWorkoutError(error) ? 'common.retry' : 'measure.start');

  return (
    <View style={[styles.face, { direction }]}>
      <PhoneIndicator controller={controller} />
      {isWorkoutError(error) ? (
        <ErrorCard error={error} />
      ) : (
        <>
          <SportPicker controller={controller} />
          <SpeedReading controller={controller} />
        </>
      )}
      <Button
        variant={isMeasuring ? 'secondary' : 'primary'}
        label={isMeasuring ? translate('measure.stop') : startLabel}
        onPress={isMeasuring ? controller.stopMeasuring : controller.startMeasuring}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  face: { flex: 1, paddingTop: SPACING.sm, backgroundColor: colors.background },
  button: { minHeight: MIN_TOUCH_SIZE, marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
}));
