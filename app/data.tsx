import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { CsvCard } from '@/components/data/CsvCard';
import { TransferCard } from '@/components/data/TransferCard';
import { AppText } from '@/components/ui/AppText';
import { Screen, ScreenScrollView } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useStores } from '@/hooks/useStores';

export default function DataScreen(): ReactNode {
  const { translate } = useLocalization();
  const { exportBackup, restoreBackup } = useStores().dataStore.getState();

  return (
    <Screen>
      <BackHeader title={translate('data.title')} />
      <ScreenScrollView hasBottomInset>
        <AppText color="textSecondary">{translate('data.intro')}</AppText>
        <TransferCard kind="backup" glyph={Archive} startTransfer={exportBackup} />
        <TransferCard kind="restore" glyph={ArchiveRestore} startTransfer={restoreBackup} />
        <CsvCard />
      </ScreenScrollView>
    </Screen>
  );
}
