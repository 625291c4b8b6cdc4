import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { SwingPhases } from '@/logic/models/swing';

import { PHASES } from './phases';
import { LegendValue } from '../ui/charts/Legend';
import { Row } from '../ui/Row';

export function PhaseDurations({ phases }: { phases: SwingPhases }): ReactNode {
  const { translate, formatDuration } = useLocalization();

  return (
    <Row isJustified>
      {PHASES.map(({ key, color }) => (
        <LegendValue
          key={key}
          color={color}
          label={translate(`swing.phases.${key}`)}
          quantity={formatDuration(phases[key])}
        />
      ))}
    </Row>
  );
}
