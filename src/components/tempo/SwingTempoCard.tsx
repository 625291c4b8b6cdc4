import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { hasPathAnalysis, type Swing } from '@/logic/models/swing';
import { getTempoRatio } from '@/logic/stats/tempoStats';

import { TempoCard } from './TempoCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';

/** A golf swing's tempo, or the reason why it was omitted. */
export function SwingTempoCard({ swing }: { swing: Swing }): ReactNode {
  const { translate } = useLocalization();
  const { tempo } = swing;
  const title = translate('tempo.title');

  if (tempo) return <TempoCard title={title} ratio={getTempoRatio(tempo)} tempo={tempo} />;
  if (swing.sportId !== 'golf' || !hasPathAnalysis(swing)) return null;

  return (
    <Card title={title}>
      <AppText variant="caption" color="textSecondary">
        {translate('tempo.omitted')}
      </AppText>
    </Card>
  );
}
