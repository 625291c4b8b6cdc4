import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSwingStore } from '@/hooks/useStores';
import { STROKE_SIDES, type StrokeSide, type Swing } from '@/logic/models/swing';

import { LabelledField } from '../ui/inputs/LabelledField';
import { SegmentedControl } from '../ui/inputs/SegmentedControl';

/** Lets the user set the stroke side, or correct the one that was detected in tennis. */
export function StrokeSideField({ swing }: { swing: Swing }): ReactNode {
  const { translate } = useLocalization();
  const editSwing = useSwingStore((state) => state.editSwing);
  const [savedEdit, setSavedEdit] = useState<{ swing: Swing; strokeSide: StrokeSide | null }>();
  // An edit applies until the next read, which yields a new `swing`.
  const selectedSide = savedEdit?.swing === swing ? savedEdit.strokeSide : swing.strokeSide;
  const options = [...STROKE_SIDES, null].map((value) => ({
    value,
    label: translate(`strokeSides.${value ?? 'unlabelled'}`),
  }));

  async function saveSide(strokeSide: StrokeSide | null): Promise<void> {
    const isApplied = await editSwing(swing.id, { strokeSide, strokeSideBasis: 'manual' });
    if (isApplied) setSavedEdit({ swing, strokeSide });
  }

  return (
    <LabelledField label={translate('swing.stroke')}>
      <SegmentedControl
        accessibilityLabel={translate('swing.stroke')}
        options={options}
        selectedValue={selectedSide}
        onSelect={saveSide}
      />
    </LabelledField>
  );
}
