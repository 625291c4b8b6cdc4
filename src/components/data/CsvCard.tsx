import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useHasSeveralPlayers } from '@/hooks/usePlayer';
import { useServices } from '@/hooks/useServices';
import { useDataStore } from '@/hooks/useStores';
import { CSV_DIALECTS, type CsvDialect } from '@/logic/backup/swingCsv';

import { CsvPlayerField } from './CsvPlayerField';
import { TransferCard } from './TransferCard';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/inputs/SegmentedControl';

/** As the file has them, whatever the app's language. */
const EXAMPLE_SPEEDS = { decimalPoint: '99.1', decimalComma: '99,1' };

/** The CSV export with its options. The number format defaults to that of the device's region. */
export function CsvCard(): ReactNode {
  const { translate } = useLocalization();
  const { locale } = useServices();
  const exportCsv = useDataStore((state) => state.exportCsv);
  const hasSeveralPlayers = useHasSeveralPlayers();
  const [playerId, setPlayerId] = useState<string>();
  const [dialect, setDialect] = useState<CsvDialect>(() =>
    locale.hasDecimalComma() ? 'decimalComma' : 'decimalPoint',
  );

  return (
    <TransferCard kind="csv" glyph={Table} startTransfer={() => exportCsv({ dialect, playerId })}>
      {hasSeveralPlayers && <CsvPlayerField playerId={playerId} onSelect={setPlayerId} />}
      <SegmentedControl
        accessibilityLabel={translate('data.csv.format')}
        options={CSV_DIALECTS.map((value) => ({
          value,
          label: translate(`data.csv.dialects.${value}`),
        }))}
        selectedValue={dialect}
        onSelect={setDialect}
      />
      <AppText variant="caption" color="textSecondary">
        {translate(`data.csv.dialectHints.${dialect}`, { example: EXAMPLE_SPEEDS[dialect] })}
      </AppText>
    </TransferCard>
  );
}
