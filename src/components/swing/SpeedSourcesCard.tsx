import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { Swing } from '@/logic/models/swing';

import { Card } from '../ui/cards/Card';
import { LegendValue } from '../ui/charts/Legend';
import { Row } from '../ui/Row';
import { ProgressBar } from '../ui/stats/ProgressBar';

/** Splits the max speed into the speed model's arm term and wrist term. */
export function SpeedSourcesCard({ swing }: { swing: Swing }): ReactNode {
  const { translate, formatSpeed, formatSpeedGap } = useLocalization();
  const { maxSpeedKmh, handSpeedAtPeakKmh: armKmh } = swing;

  return (
    <Card title={translate('swing.speedSources')}>
      <ProgressBar
        accessibilityLabel={translate('swing.arm')}
        ratio={maxSpeedKmh > 0 ? armKmh / maxSpeedKmh : 0}
        trackColor="textSecondary"
      />
      <Row isJustified>
        <LegendValue color="accent" label={translate('swing.arm')} quantity={formatSpeed(armKmh)} />
        <LegendValue
          color="textSecondary"
          label={translate('swing.wrist')}
          quantity={formatSpeedGap(maxSpeedKmh, armKmh)}
        />
      </Row>
    </Card>
  );
}
