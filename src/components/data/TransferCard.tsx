import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useDataStore, useSwingStore } from '@/hooks/useStores';

import { TransferResultBanner, type TransferResult } from './TransferResultBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TopicCard } from '../ui/cards/TopicCard';
import type { Glyph } from '../ui/Icon';
import { ProgressBar } from '../ui/stats/ProgressBar';

interface TransferCardProps {
  kind: 'backup' | 'restore' | 'csv';
  glyph: Glyph;
  startTransfer: () => Promise<TransferResult>;
}

/** Explains an export or the restore, runs it, and shows its progress and result. */
export function TransferCard({ kind, glyph, startTransfer }: TransferCardProps): ReactNode {
  const { translate } = useLocalization();
  const transfer = useDataStore((state) => state.transfer);
  const isHistoryEmpty = useSwingStore(
    (state) => state.loadStatus === 'ready' && state.summaries.length === 0,
  );
  const [result, setResult] = useState<TransferResult | 'pending' | null>(null);
  const hasNothingToExport = isHistoryEmpty && kind !== 'restore';
  const primaryKind = isHistoryEmpty ? 'restore' : 'backup';

  async function runTransfer(): Promise<void> {
    setResult('pending');
    setResult(await startTransfer());
  }

  return (
    <TopicCard
      glyph={glyph}
      title={translate(`data.${kind}.title`)}
      description={translate(`data.${kind}.body`)}
    >
      {hasNothingToExport && (
        <AppText variant="captionStrong">{translate('data.nothingToExport')}</AppText>
      )}
      {transfer?.kind === kind && (
        <ProgressBar
          accessibilityLabel={translate('data.working')}
          ratio={transfer.progressRatio}
        />
      )}
      {result !== null && result !== 'pending' && <TransferResultBanner result={result} />}
      <Button
        variant={kind === primaryKind ? 'primary' : 'secondary'}
        label={translate(transfer?.kind === kind ? 'data.working' : `data.${kind}.action`)}
        isDisabled={hasNothingToExport || result === 'pending' || transfer !== null}
        onPress={runTransfer}
      />
    </TopicCard>
  );
}
