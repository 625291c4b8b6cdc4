import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useDataStore, useSwingStore } from '@/hooks/useStores';
import type { TransferKind } from '@/logic/backup/transferResults';

import { TransferResultBanner } from './TransferResultBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TopicCard } from '../ui/cards/TopicCard';
import type { Glyph } from '../ui/Icon';
import { ProgressBar } from '../ui/stats/ProgressBar';

interface TransferCardProps {
  kind: TransferKind;
  glyph: Glyph;
  startTransfer: () => Promise<unknown>;
  /** The options of the transfer. Hidden while there is nothing to export. */
  children?: ReactNode;
}

/** Explains an export or the restore, runs it, and shows its progress and result. */
export function TransferCard({
  kind,
  glyph,
  startTransfer,
  children,
}: TransferCardProps): ReactNode {
  const { translate } = useLocalization();
  const transfer = useDataStore((state) => state.transfer);
  const isHistoryEmpty = useSwingStore(
    (state) => state.loadStatus === 'ready' && state.summaries.length === 0,
  );
  const lastTransfer = useDataStore((state) => state.lastTransfer);
  // Also covers the file picker and the share sheet, during which there is no `transfer`.
  const [isRunning, setIsRunning] = useState(false);
  const hasNothingToExport = isHistoryEmpty && kind !== 'restore';
  const primaryKind = isHistoryEmpty ? 'restore' : 'backup';

  async function runTransfer(): Promise<void> {
    setIsRunning(true);
    await startTransfer();
    setIsRunning(false);
  }

  return (
    <TopicCard
      glyph={glyph}
      title={translate(`data.${kind}.title`)}
      description={translate(`data.${kind}.body`)}
    >
      {hasNothingToExport ? (
        <AppText variant="captionStrong">{translate('data.nothingToExport')}</AppText>
      ) : (
        children
      )}
      {transfer?.kind === kind && (
        <ProgressBar
          accessibilityLabel={translate('data.working')}
          ratio={transfer.progressRatio}
        />
      )}
      {lastTransfer?.kind === kind && <TransferResultBanner result={lastTransfer.result} />}
      <Button
        variant={kind === primaryKind ? 'primary' : 'secondary'}
        label={translate(transfer?.kind === kind ? 'data.working' : `data.${kind}.action`)}
        isDisabled={hasNothingToExport || isRunning || transfer !== null}
        onPress={runTransfer}
      />
    </TopicCard>
  );
}
