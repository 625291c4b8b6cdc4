import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { Handedness } from '@/logic/models/settings';

import { SegmentedControl } from '../ui/inputs/SegmentedControl';

interface HandednessControlProps {
  accessibilityLabel: string;
  handed: Handedness;
  onSelect: (handed: Handedness) => void;
}

export function HandednessControl({
  accessibilityLabel,
  handed,
  onSelect,
}: HandednessControlProps): ReactNode {
  const { translate, direction } = useLocalization();
  // The order puts Left on the left in every language.
  const hands: Handedness[] = direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];

  return (
    <SegmentedControl
      isInline
      accessibilityLabel={accessibilityLabel}
      options={hands.map((value) => ({ value, label: translate(`settings.hands.${value}`) }))}
      selectedValue={handed}
      onSelect={onSelect}
    />
  );
}
