import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import { useColors } from '@/hooks/useTheme';
import { ICON_SIZE } from '@/theme/metrics';

import { ControlBar } from './ControlBar';
import { SpeechButton } from './SpeechButton';
import { ModeButton } from '../modes/ModeButton';
import { Button } from '../ui/Button';
import type { GlyphProps } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';

export function StartGlyph({ color }: GlyphProps): ReactNode {
  return <Play size={ICON_SIZE.sm} color={color} fill={color} />;
}

function StopGlyph(): ReactNode {
  const { danger } = useColors();
  return <Square size={ICON_SIZE.sm} color={danger} fill={danger} />;
}

/** The mode button and Start or, while measuring, the speech button and Stop. */
export function MeasureControls(): ReactNode {
  const { translate } = useLocalization();
  const status = useMeasurementStatus();
  const startMeasuring = useMeasurementStore((state) => state.startMeasuring);
  const stopMeasuring = useMeasurementStore((state) => state.stopMeasuring);
  const isWatchSource = useMeasurementStore((state) => state.source === 'watch');
  const pendingAction = useWatchStore((state) => state.pendingAction);

  if (isWatchSource && pendingAction !== null) {
    return (
      <ControlBar>
        <SpeechButton />
        <Button
          isDisabled
          variant="secondary"
          label={translate(`watch.pending.${pendingAction}`)}
          onPress={stopMeasuring}
          style={layoutStyles.fill}
        />
      </ControlBar>
    );
  }

  return (
    <ControlBar>
      {status === 'measuring' ? <SpeechButton /> : <ModeButton />}
      {status === 'measuring' ? (
        <Button
          variant="secondary"
          glyph={StopGlyph}
          label={translate('measure.stop')}
          onPress={stopMeasuring}
          style={layoutStyles.fill}
        />
      ) : (
        <Button
          glyph={StartGlyph}
          label={translate(status === 'interrupted' ? 'measure.resume' : 'measure.start')}
          isDisabled={status === 'unavailable'}
          onPress={startMeasuring}
          style={layoutStyles.fill}
        />
      )}
    </ControlBar>
  );
}
