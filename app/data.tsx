import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { TransferCard } from '@/components/data/TransferCard';
import { Screen, ScreenScrollView } from '@/components/screen/Screen';
import { BackHeader } from '@/components/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useStores } from '@/hooks/useStores';

export default function DataScreen(): ReactNode {
  const { translate } = useLocalization();
  const { exportBackup, restoreBackup, exportCsv } = useStores().dataStore.getState();

  return (
    <Screen>
      <BackHeader title={translate('data.title')} />
      <ScreenScrollView hasBottomInset>
        <AppText color="textSecondary">{translate('data.intro')}</AppText>
        <TransferCard kind="backup" glyph={Archive} startTransfer={exportBackup} />
        <TransferCard kind="restore" glyph={ArchiveRestore} startTransfer={restoreBackup} />
        <TransferCard kind="csv" glyph={Table} startTransfer={exportCsv} />
      </ScreenScrollView>
    </Screen>
  );
}
