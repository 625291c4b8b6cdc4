import type { PropsWithChildren, ReactNode } from 'react';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { SPACING } from '@/theme/metrics';

import { ScreenScrollView } from '../ui/screen/Screen';

/** The part of Measure above its `ControlBar`. It scrolls only with large text or several notices. */
export function MeasureScrollView({ children }: PropsWithChildren): ReactNode {
  const gap = useIsCompactScreen() ? SPACING.sm : SPACING.md;

  return (
    <ScreenScrollView contentContainerStyle={{ paddingBottom: 0, gap }}>
      {children}
    </ScreenScrollView>
  );
}
