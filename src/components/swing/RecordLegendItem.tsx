import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { ColorName } from '@/theme/colors';

import { LegendItem } from '../ui/charts/Legend';

interface RecordLegendItemProps {
  speedKmh: number;
  color: ColorName;
}

/** Names the dashed line of the record that a swing is compared with. */
export function RecordLegendItem({ speedKmh, color }: RecordLegendItemProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const label = joinDetails(translate('common.record'), formatSpeed(speedKmh).text);

  return <LegendItem color={color} symbol="dashes" label={label} />;
}
