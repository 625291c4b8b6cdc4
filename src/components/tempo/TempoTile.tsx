import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { SwingTempo } from '@/logic/models/swing';
import { getTempoRatio } from '@/logic/stats/tempoStats';

import { StatTile } from '../ui/stats/StatTile';

export function TempoTile({ tempo }: { tempo: SwingTempo | undefined }): ReactNode {
  const { translate, formatRatio } = useLocalization();

  return (
    <StatTile
      label={translate('tempo.title')}
      quantity={tempo && formatRatio(getTempoRatio(tempo))}
    />
  );
}
