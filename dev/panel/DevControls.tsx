import Activity from 'lucide-react-native/icons/activity';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Podium from 'lucide-react-native/icons/podium';
import Repeat from 'lucide-react-native/icons/repeat';
import SaveOff from 'lucide-react-native/icons/save-off';
import UsersRound from 'lucide-react-native/icons/users-round';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '@/components/ui/Row';
import { useMeasuredSelection } from '@/hooks/useMeasuredSelection';
import { useStores } from '@/hooks/useStores';
import type { Stores } from '@/store/createStores';
import type { DevEnvironmentProps } from '@dev/environment/devEnvironment';
import type { DevOptions } from '@dev/environment/devOptions';
import { WatchDevControls } from '@dev/watch/WatchDevControls';

import { DevSection } from './DevSection';
import { DevTile } from './DevTile';
import { importDemoContests } from './importDemoContests';
import { importDemoHistory } from './importDemoHistory';
import { importDemoProgramme } from './importDemoProgramme';
import { importDemoSquad } from './importDemoSquad';
import { RecorderControls } from './RecorderControls';

export const DEV_PANEL_TITLE = 'Dev tools';

interface DevControlsProps extends DevEnvironmentProps {
  /** Called after a button is pressed, so that a panel that covers the app can close. */
  onAction?: () => void;
}

export function DevControls({ environment, onAction }: DevControlsProps): ReactNode {
  const { services, optionsStore, motionPlayer, interruptApp } = environment;
  const options = useStore(optionsStore);
  const stores = useStores();
  const { player, sportId } = useMeasuredSelection();

  function getButtonProps(runAction: () => void): { onPress: () => void } {
    return {
      onPress() {
        runAction();
        onAction?.();
      },
    };
  }

  function getSeedProps(importData: (stores: Stores) => Promise<void>): { onPress: () => void } {
    return getButtonProps(() => void importData(stores).catch(services.reportError));
  }

  function getSwitchProps(name: keyof DevOptions): { isChecked: boolean; onPress: () => void } {
    return {
      isChecked: options[name],
      onPress: () => optionsStore.setState({ [name]: !options[name] }),
    };
  }

  function playSwing(): void {
    motionPlayer.playRandomSwing({ sportId, handedness: player.handed });
  }

  const hasRealSensors = !options.isSimulated;
  return (
    <>
      <DevSection title="Play">
        <Row>
          <DevTile
            glyph={Gauge}
            label="Swing"
            isDisabled={hasRealSensors}
            {...getButtonProps(playSwing)}
          />
          <DevTile
            glyph={Hand}
            label="Flick"
            isDisabled={hasRealSensors}
            {...getButtonProps(motionPlayer.playFlick)}
          />
          <DevTile
            glyph={Vibrate}
            label="Shake"
            isDisabled={hasRealSensors}
            {...getButtonProps(motionPlayer.playShake)}
          />
        </Row>
      </DevSection>
      <DevSection title="Switches">
        <Row>
          {Platform.OS !== 'web' && (
            <DevTile glyph={FlaskConical} label="Fakes" {...getSwitchProps('isSimulated')} />
          )}
          <DevTile glyph={Repeat} label="Autoplay" {...getSwitchProps('isAutoplayEnabled')} />
          <DevTile
            glyph={Activity}
            label="Sensors"
            isDisabled={hasRealSensors}
            {...getSwitchProps('isSensorAvailable')}
          />
          <DevTile glyph={SaveOff} label="Fail writes" {...getSwitchProps('isWriteFailing')} />
        </Row>
      </DevSection>
      <DevSection title="App">
        <Row>
          <DevTile glyph={PhoneIncoming} label="Interrupt" {...getButtonProps(interruptApp)} />
          <DevTile glyph={DatabaseZap} label="Seed history" {...getSeedProps(importDemoHistory)} />
          <DevTile glyph={UsersRound} label="Seed squad" {...getSeedProps(importDemoSquad)} />
        </Row>
        <Row>
          <DevTile
            glyph={CalendarCheck}
            label="Seed builder"
            {...getSeedProps(importDemoProgramme)}
          />
          <DevTile glyph={Podium} label="Seed contests" {...getSeedProps(importDemoContests)} />
        </Row>
      </DevSection>
      <RecorderControls environment={environment} />
      <WatchDevControls fakeWatch={environment.fakeWatch} />
    </>
  );
}
