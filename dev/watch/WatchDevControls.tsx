import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '@/components/ui/Row';
import type { WorkoutError } from '@/logic/watch/linkState';
import type { TransportState } from '@dev/fakes/fakeWatchTransport';
import { DevSection } from '@dev/panel/DevSection';
import { DevTile } from '@dev/panel/DevTile';

import type { FakeWatchProps } from './fakeWatch';

interface SwitchProps {
  isChecked: boolean;
  onPress: () => void;
}

export function WatchDevControls({ fakeWatch }: FakeWatchProps): ReactNode {
  const { transportState, workoutError } = useStore(fakeWatch.stateStore);

  function getTransportProps(state: TransportState): SwitchProps {
    return {
      isChecked: state === transportState,
      onPress: () => fakeWatch.setTransportState(state),
    };
  }

  function getErrorProps(error: WorkoutError): SwitchProps {
    const isChecked = error === workoutError;
    return { isChecked, onPress: () => fakeWatch.setWorkoutError(isChecked ? 'none' : error) };
  }

  return (
    <>
      <DevSection title="Watch transport">
        <Row>
          <DevTile glyph={Link2Off} label="Unpaired" {...getTransportProps('notPaired')} />
          <DevTile glyph={Bluetooth} label="In range" {...getTransportProps('reachable')} />
        </Row>
        <Row>
          <DevTile
            glyph={BluetoothOff}
            label="Out of range"
            {...getTransportProps('unreachable')}
          />
          <DevTile glyph={FlagOff} label="Stale flag" {...getTransportProps('staleUnreachable')} />
        </Row>
      </DevSection>
      <DevSection title="On the watch">
        <Row style={styles.tiles}>
          <DevTile
            glyph={Gauge}
            label="Watch swing"
            isDisabled={transportState === 'notPaired'}
            onPress={() => fakeWatch.playSwing()}
          />
          <DevTile
            glyph={ShieldX}
            label="Deny permission"
            {...getErrorProps('workoutPermissionDenied')}
          />
          <DevTile
            glyph={Dumbbell}
            label="Other workout"
            {...getErrorProps('otherWorkoutActive')}
          />
        </Row>
      </DevSection>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
