import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { CsvCard } from '@/components/data/CsvCard';
import { IdentityQuestion } from '@/components/data/IdentityQuestion';
import { TransferCard } from '@/components/data/TransferCard';
import { AppText } from '@/components/ui/AppText';
import { Screen, ScreenScrollView } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useDataStore } from '@/hooks/useStores';

export default function DataScreen(): ReactNode {
  const { translate } = useLocalization();
  const identityQuestion = useDataStore((state) => state.identityQuestion);

  // The question replaces the cards, because beside them its answers would be off a small screen.
  return (
    <Screen>
      <BackHeader title={translate('data.title')} />
      <ScreenScrollView hasBottomInset>
        {identityQuestion ? <IdentityQuestion question={identityQuestion} /> : <TransferCards />}
      </ScreenScrollView>
    </Screen>
  );
}

function TransferCards(): ReactNode {
  const { translate } = useLocalization();
  const exportBackup = useDataStore((state) => state.exportBackup);
  const restoreBackup = useDataStore((state) => state.restoreBackup);

  return (
    <>
      <AppText color="textSecondary">{translate('data.intro')}</AppText>
      <TransferCard kind="backup" glyph={Archive} startTransfer={exportBackup} />
      <TransferCard kind="restore" glyph={ArchiveRestore} startTransfer={restoreBackup} />
      <CsvCard />
    </>
  );
}
