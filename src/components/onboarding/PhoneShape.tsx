import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

/** The phone of the onboarding illustrations, 92 × 184 units around the origin. */
export function PhoneShape({ hasGauge }: { hasGauge?: boolean }): ReactNode {
  const colors = useColors();

  return (
    <G fill="none" stroke={colors.accent} strokeWidth={5} strokeLinecap="round">
      <Rect
        x={-46}
        y={-104}
        width={92}
        height={184}
        rx={18}
        fill={colors.surface}
        strokeWidth={3}
      />
      <Path d="M-10 -91H10" />
      {hasGauge && (
        <>
          <Path d="M-24 -36A26 26 0 1 1 24 -36" stroke={colors.border} />
          <Path d="M-24 -36A26 26 0 0 1 15 -67.2" />
          <Path d="M-32 50H-16C-4 50 -4 6 4 6S10 50 32 50" strokeWidth={3} />
        </>
      )}
    </G>
  );
}
