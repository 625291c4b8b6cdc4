import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import type { WorkoutError } from '@/logic/watch/linkState';
import { SPACING } from '@/theme/metrics';
import type { TransportState } from '@dev/fakes/fakeWatchTransport';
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
    <View style={styles.section}>
      <AppText variant="label" color="textSecondary">
        Watch transport
      </AppText>
      <Row>
        <DevTile glyph={Link2Off} label="Unpaired" {...getTransportProps('notPaired')} />
        <DevTile glyph={Bluetooth} label="In range" {...getTransportProps('reachable')} />
      </Row>
      <Row>
        <DevTile glyph={BluetoothOff} label="Out of range" {...getTransportProps('unreachable')} />
        <DevTile glyph={FlagOff} label="Stale flag" {...getTransportProps('staleUnreachable')} />
      </Row>
      <AppText variant="label" color="textSecondary" style={styles.heading}>
        On the watch
      </AppText>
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
        <DevTile glyph={Dumbbell} label="Other workout" {...getErrorProps('otherWorkoutActive')} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: { marginTop: SPACING.xs },
  tiles: { alignItems: 'stretch' },
});
