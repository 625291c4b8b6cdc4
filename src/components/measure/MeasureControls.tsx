import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useMeasurementStore } from '@/hooks/useStores';
import { useColors } from '@/hooks/useTheme';
import { ICON_SIZE, SPACING } from '@/theme/metrics';

import { SpeechButton } from './SpeechButton';
import { Button } from '../ui/Button';
import type { GlyphProps } from '../ui/Icon';

function StartGlyph({ color }: GlyphProps): ReactNode {
  return <Play size={ICON_SIZE.sm} color={color} fill={color} />;
}

function StopGlyph(): ReactNode {
  const { danger } = useColors();
  return <Square size={ICON_SIZE.sm} color={danger} fill={danger} />;
}

/** The speech button and Start, with Start on the side of the playing hand. */
export function MeasureControls(): ReactNode {
  const { translate, direction } = useLocalization();
  const isCompact = useIsCompactScreen();
  const status = useMeasurementStatus();
  const handedness = useSelectedPlayer().handed;
  const startMeasuring = useMeasurementStore((state) => state.startMeasuring);
  const stopMeasuring = useMeasurementStore((state) => state.stopMeasuring);

  const trailingSide = direction === 'ltr' ? 'right' : 'left';
  const flexDirection = handedness === trailingSide ? 'row' : 'row-reverse';

  return (
    <View
      style={[
        styles.controls,
        { flexDirection, paddingVertical: isCompact ? SPACING.sm : SPACING.md },
      ]}
    >
      <SpeechButton />
      {status === 'measuring' ? (
        <Button
          variant="secondary"
          glyph={StopGlyph}
          label={translate('measure.stop')}
          onPress={stopMeasuring}
          style={styles.button}
        />
      ) : (
        <Button
          glyph={StartGlyph}
          label={translate(status === 'interrupted' ? 'measure.resume' : 'measure.start')}
          isDisabled={status === 'unavailable'}
          onPress={startMeasuring}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  button: { flex: 1 },
});
