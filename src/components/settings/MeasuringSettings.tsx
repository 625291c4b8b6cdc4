import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { useTimeZone } from '@/hooks/useClock';
import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useOwnerName } from '@/hooks/useDisplayName';
import { useHasOfflineVoice } from '@/hooks/useHasOfflineVoice';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useCalibrationStore, useMeasurementStore, useSettingsStore } from '@/hooks/useStores';
import { SPEED_UNITS } from '@/logic/models/settings';
import { getTimeInZone } from '@/logic/time/timeZones';

import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';
import { HandednessControl } from '../players/HandednessControl';
import { RadarSettingsRow } from '../radar/RadarSettingsRow';
import { openCalibration } from '../shell/navigation';
import { LinkRow, ListRow } from '../ui/cards/ListRow';
import { SegmentedControl } from '../ui/inputs/SegmentedControl';

export function MeasuringSettings(): ReactNode {
  const { translate } = useLocalization();
  const formatDay = useDayFormatter();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { id: playerId, handed } = useSelectedPlayer();
  const playerName = useOwnerName(playerId);
  const selectHandedness = useMeasurementStore((state) => state.selectHandedness);
  const timeZone = useTimeZone();
  const calibration = useCalibrationStore((state) => state.calibration);
  const hasOfflineVoice = useHasOfflineVoice();

  const unitOptions = SPEED_UNITS.map((value) => ({
    value,
    label: translate(`units.${value}`),
  }));

  return (
    <SettingsSection title={translate('settings.sections.measuring')}>
      <ListRow glyph={Gauge} label={translate('settings.unit')}>
        <SegmentedControl
          isInline
          accessibilityLabel={translate('settings.unit')}
          options={unitOptions}
          selectedValue={settings.unit}
          onSelect={(unit) => updateSettings({ unit })}
        />
      </ListRow>
      <ListRow glyph={Hand} label={translate('settings.handedness')} description={playerName}>
        <HandednessControl
          accessibilityLabel={translate('settings.handedness')}
          handed={handed}
          onSelect={selectHandedness}
        />
      </ListRow>
      <SwitchRow
        glyph={Vibrate}
        label={translate('settings.haptics')}
        isOn={settings.isHapticsEnabled}
        onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
      />
      <SwitchRow
        glyph={Volume2}
        label={translate('settings.speech')}
        description={hasOfflineVoice ? undefined : translate('settings.speechUnavailable')}
        isOn={settings.isSpeechEnabled && hasOfflineVoice}
        isDisabled={!hasOfflineVoice}
        onChange={(isSpeechEnabled) => updateSettings({ isSpeechEnabled })}
      />
      <LinkRow
        glyph={LocateFixed}
        label={translate(calibration ? 'settings.recalibrate' : 'calibration.calibrate')}
        value={
          calibration
            ? formatDay(getTimeInZone(Date.parse(calibration.createdAt), timeZone))
            : undefined
        }
        onPress={openCalibration}
      />
      <RadarSettingsRow />
    </SettingsSection>
  );
}
