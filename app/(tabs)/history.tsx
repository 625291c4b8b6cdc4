import { useState, type ReactNode } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { openMeasure } from '@/components/shell/navigation';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { FilterPills } from '@/components/ui/inputs/FilterPills';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenHeader } from '@/components/ui/screen/ScreenHeader';
import { SPORT_GLYPHS } from '@/components/ui/sportGlyphs';
import { useLocalization } from '@/hooks/useLocalization';
import { useSportOptions } from '@/hooks/useSportOptions';
import { useSportSwings } from '@/hooks/useSportSwings';
import type { SportId } from '@/logic/models/sport';

export default function HistoryScreen(): ReactNode {
  const { translate } = useLocalization();
  const hasSwings = useSportSwings(null).length > 0;

  return (
    <Screen>
      <ScreenHeader title={translate('tabs.history')} />
      <HistoryLoadGate>
        {hasSwings ? (
          <FilteredHistory />
        ) : (
          <EmptyState
            title={translate('history.empty')}
            action={{ label: translate('common.goToMeasure'), onPress: openMeasure }}
          />
        )}
      </HistoryLoadGate>
    </Screen>
  );
}

function FilteredHistory(): ReactNode {
  const { translate } = useLocalization();
  const [sportId, setSportId] = useState<SportId | null>(null);
  const sportOptions = useSportOptions();
  const swings = useSportSwings(sportId);

  return (
    <>
      <FilterPills
        accessibilityLabel={translate('measure.sport')}
        options={[{ value: null, label: translate('history.allSports') }, ...sportOptions]}
        selectedValue={sportId}
        onSelect={setSportId}
      />
      {sportId !== null && swings.length === 0 ? (
        <EmptyState
          glyph={SPORT_GLYPHS[sportId]}
          title={translate('history.emptyFilter')}
          action={{ label: translate('history.showAll'), onPress: () => setSportId(null) }}
        />
      ) : (
        <HistoryList key={sportId} swings={swings} />
      )}
    </>
  );
}
