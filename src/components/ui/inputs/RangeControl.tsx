import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { PROGRESS_RANGES, RANGE_DAY_COUNTS, type ProgressRange } from '@/logic/stats/progress';

import { SegmentedControl } from './SegmentedControl';

export function useRangeFormatter(): (range: ProgressRange) => string {
  const { translate } = useLocalization();

  return (range) =>
    range === 'all'
      ? translate('progress.ranges.all')
      : translate('progress.ranges.days', { count: RANGE_DAY_COUNTS[range] });
}

interface RangeControlProps {
  range: ProgressRange;
  onSelect: (range: ProgressRange) => void;
}

export function RangeControl({ range, onSelect }: RangeControlProps): ReactNode {
  const { translate } = useLocalization();
  const formatRange = useRangeFormatter();

  return (
    <SegmentedControl
      accessibilityLabel={translate('progress.range')}
      options={PROGRESS_RANGES.map((value) => ({ value, label: formatRange(value) }))}
      selectedValue={range}
      onSelect={onSelect}
    />
  );
}
