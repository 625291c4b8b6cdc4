import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useRecord } from '@/hooks/useRecord';
import { useSwing } from '@/hooks/useSwing';
import { joinDetails } from '@/i18n/joinDetails';
import type { Swing } from '@/logic/models/swing';
import { alignAtPeak } from '@/logic/stats/curveAlignment';

import { PhaseDurations } from './PhaseDurations';
import { CURVE_KINDS, SwingCurveChart, type CurveKind } from './SwingCurveChart';
import { Card } from '../ui/cards/Card';
import { Legend, LegendItem } from '../ui/charts/Legend';
import { SegmentedControl } from '../ui/inputs/SegmentedControl';

/** The acceleration or speed curve over the phases. The speed curve is compared with the record. */
export function SwingCurveCard({ swing }: { swing: Swing }): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const [curveKind, setCurveKind] = useState<CurveKind>('acceleration');
  const recordId = useRecord(swing.sportId, swing.playerId)?.id ?? null;
  const isCompared = curveKind === 'speed' && recordId !== swing.id;
  const recordSwing = useSwing(isCompared ? recordId : null).swing;
  const options = CURVE_KINDS.map((value) => ({
    value,
    label: translate(`swing.curves.${value}`),
  }));

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel={translate('swing.curve')}
        options={options}
        selectedValue={curveKind}
        onSelect={setCurveKind}
      />
      <SwingCurveChart
        swing={swing}
        curveKind={curveKind}
        referenceSamples={recordSwing ? alignAtPeak(recordSwing, swing) : []}
      />
      {recordSwing && (
        <Legend>
          <LegendItem color="textPrimary" symbol="line" label={translate('swing.thisSwing')} />
          <LegendItem
            color="accentText"
            symbol="dashes"
            label={joinDetails(
              translate('common.record'),
              formatSpeed(recordSwing.maxSpeedKmh).text,
            )}
          />
        </Legend>
      )}
      <PhaseDurations phases={swing.phases} />
    </Card>
  );
}
