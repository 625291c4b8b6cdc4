import type { ReactNode } from 'react';

import { useHandednessOptions } from '@/hooks/useHandednessOptions';
import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Handedness } from '@/logic/models/settings';

import { SegmentedControl } from '../ui/inputs/SegmentedControl';

interface HandednessControlProps {
  playerName: string;
  handed: Handedness;
  onSelect: (handed: Handedness) => void;
}

export function HandednessControl({
  playerName,
  handed,
  onSelect,
}: HandednessControlProps): ReactNode {
  const { translate } = useLocalization();
  const options = useHandednessOptions();

  return (
    <SegmentedControl
      isInline
      accessibilityLabel={joinSpokenDetails(translate('settings.handedness'), playerName)}
      options={options}
      selectedValue={handed}
      onSelect={onSelect}
    />
  );
}
