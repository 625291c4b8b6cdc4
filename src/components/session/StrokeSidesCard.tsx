import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { SwingSummary } from '@/logic/models/swing';
import { computeStrokeSideStats } from '@/logic/stats/strokeSides';

import { SidesCard } from './SidesCard';

/** Compares forehands with backhands. Renders nothing if no swing has a stroke side. */
export function StrokeSidesCard({ swings }: { swings: SwingSummary[] }): ReactNode {
  const { translate } = useLocalization();
  const sides = computeStrokeSideStats(swings).map((stats) => ({
    ...stats,
    label: translate(`strokeSides.${stats.strokeSide}`),
  }));

  return <SidesCard title={translate('swing.stroke')} sides={sides} />;
}
