import Disc from 'lucide-react-native/icons/disc';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import type { DevEnvironmentProps } from '@dev/environment/devEnvironment';

import { DevSection } from './DevSection';
import { DevTile } from './DevTile';

export function RecorderControls({ environment }: DevEnvironmentProps): ReactNode {
  const recorder = useStore(environment.sampleRecorder);
  const { isRecording, sampleCount, sampleRateHz } = recorder;

  return (
    <DevSection title="Raw samples">
      <Row>
        <DevTile
          glyph={Disc}
          label="Recorder"
          isChecked={isRecording}
          onPress={isRecording ? recorder.stopRecording : recorder.startRecording}
        />
        <DevTile
          glyph={Share}
          label="Send CSV"
          isDisabled={sampleCount === 0}
          onPress={() => void recorder.shareRecording().catch(environment.services.reportError)}
        />
      </Row>
      {sampleRateHz !== null && (
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${sampleCount} samples at ${sampleRateHz.toFixed(1)} Hz`}</AppText>
      )}
    </DevSection>
  );
}
