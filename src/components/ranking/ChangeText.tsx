import type { ComponentProps, ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { isImprovement, type SpeedChange } from '@/logic/stats/ranking';

import { AppText } from '../ui/AppText';

interface ChangeTextProps extends Pick<ComponentProps<typeof AppText>, 'variant' | 'align'> {
  change: SpeedChange;
}

/** A signed change without its unit. An improvement is green. */
export function ChangeText({ change, ...textProps }: ChangeTextProps): ReactNode {
  const { formatSpeedDifference } = useLocalization();

  return (
    <AppText color={isImprovement(change) ? 'success' : 'textSecondary'} {...textProps}>
      {formatSpeedDifference(change.speedKmh, change.baselineKmh).value}
    </AppText>
  );
}
