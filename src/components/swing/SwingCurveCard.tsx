import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useRecord } from '@/hooks/useRecord';
import { useSwing } from '@/hooks/useSwing';
import { hasPathAnalysis, type Swing } from '@/logic/models/swing';
import { alignAtPeak } from '@/logic/stats/curveAlignment';

import { PhaseDurations } from './PhaseDurations';
import { RecordLegendItem } from './RecordLegendItem';
import { CURVE_KINDS, SwingCurveChart, type CurveKind } from './SwingCurveChart';
import { PathOmissionNotice } from '../path/PathOmissionNotice';
import { PathViewer } from '../path/PathViewer';
import { Card } from '../ui/cards/Card';
import { Legend, LegendItem } from '../ui/charts/Legend';
import { SegmentedControl } from '../ui/inputs/SegmentedControl';

type Segment = CurveKind | 'path';

interface SegmentProps {
  swing: Swing;
  /** The player's record, if that is another swing and the segment compares with it. */
  recordSwing: Swing | null;
}

/** The acceleration curve, the speed curve or the path. The last two can show the record. */
export function SwingCurveCard({ swing }: { swing: Swing }): ReactNode {
  const { translate } = useLocalization();
  const [segment, setSegment] = useState<Segment>('acceleration');
  const recordId = useRecord(swing.sportId, swing.playerId)?.id ?? null;
  const isCompared = segment !== 'acceleration' && recordId !== swing.id;
  const recordSwing = useSwing(isCompared ? recordId : null).swing;
  const segments: readonly Segment[] = hasPathAnalysis(swing)
    ? [...CURVE_KINDS, 'path']
    : CURVE_KINDS;

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel={translate('swing.curve')}
        options={segments.map((value) => ({ value, label: translate(`swing.curves.${value}`) }))}
        selectedValue={segment}
        onSelect={setSegment}
      />
      {segment === 'path' ? (
        <PathSegment swing={swing} recordSwing={recordSwing} />
      ) : (
        <CurveSegment swing={swing} recordSwing={recordSwing} curveKind={segment} />
      )}
    </Card>
  );
}

function PathSegment({ swing, recordSwing }: SegmentProps): ReactNode {
  if (swing.path) return <PathViewer swing={swing} path={swing.path} recordSwing={recordSwing} />;
  return swing.pathOmissionReason && <PathOmissionNotice reason={swing.pathOmissionReason} />;
}

function CurveSegment({
  swing,
  recordSwing,
  curveKind,
}: SegmentProps & { curveKind: CurveKind }): ReactNode {
  const { translate } = useLocalization();

  return (
    <>
      <SwingCurveChart
        swing={swing}
        curveKind={curveKind}
        referenceSamples={recordSwing ? alignAtPeak(recordSwing, swing) : []}
      />
      {recordSwing && (
        <Legend>
          <LegendItem color="textPrimary" symbol="line" label={translate('swing.thisSwing')} />
          <RecordLegendItem speedKmh={recordSwing.maxSpeedKmh} color="accentText" />
        </Legend>
      )}
      <PhaseDurations phases={swing.phases} />
    </>
  );
}
