import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import type { SensorSource } from '@/logic/models/fields';
import { BUTTON_HEIGHT } from '@/theme/metrics';

import { LINK_STATUS_COLORS } from './linkStatusColors';
import { WatchStatusSheet } from './WatchStatusSheet';
import { Dot } from '../ui/Dot';
import type { ChoiceOption } from '../ui/inputs/choiceProps';
import { SegmentedControl } from '../ui/inputs/SegmentedControl';

/** Selects the device that measures. Without a paired watch, Watch opens the status sheet. */
export function SourceToggle(): ReactNode {
  const { translate } = useLocalization();
  const source = useMeasurementStore((state) => state.source);
  const selectSource = useMeasurementStore((state) => state.selectSource);
  const status = useWatchStore((state) => state.status);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options: ChoiceOption<SensorSource>[] = [
    { value: 'phone', label: translate('sources.phone') },
    {
      value: 'watch',
      label: translate('sources.watch'),
      accessory: <Dot color={LINK_STATUS_COLORS[status]} />,
    },
  ];

  function handleSelect(selectedSource: SensorSource): void {
    if (selectedSource === 'watch' && status === 'notPaired') setIsSheetVisible(true);
    else selectSource(selectedSource);
  }

  return (
    <>
      <SegmentedControl
        isInline
        accessibilityLabel={translate('watch.source')}
        options={options}
        selectedValue={source}
        onSelect={handleSelect}
        style={styles.toggle}
      />
      <WatchStatusSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: BUTTON_HEIGHT },
});
