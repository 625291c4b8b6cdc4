import { useId, type ReactNode } from 'react';
import { Circle, Defs, G, Mask, Path, RadialGradient, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import type { HandPart } from './handShapes';

/** The forearms fade out between these distances from the phone. */
const FADE_START_RADIUS = 119;
const FADE_END_RADIUS = 165;

/** A luminance mask is opaque where it is white, in either theme. */
const MASK_COLOR = 'white';

/** Draws `parts` from back to front. */
export function Hands({ parts }: { parts: HandPart[] }): ReactNode {
  const gradientId = useId();
  const maskId = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={FADE_START_RADIUS / FADE_END_RADIUS} stopColor={MASK_COLOR} />
          <Stop offset={1} stopColor={MASK_COLOR} stopOpacity={0} />
        </RadialGradient>
        <Mask
          id={maskId}
          maskUnits="userSpaceOnUse"
          x={-FADE_END_RADIUS}
          y={-FADE_END_RADIUS}
          width={2 * FADE_END_RADIUS}
          height={2 * FADE_END_RADIUS}
        >
          <Circle r={FADE_END_RADIUS} fill={`url(#${gradientId})`} />
        </Mask>
      </Defs>
      <G mask={`url(#${maskId})`}>
        {parts.map((part, partIndex) => (
          <HandPartShape key={partIndex} {...part} />
        ))}
      </G>
    </>
  );
}

function HandPartShape({ outline, creases, nail, wristStrap, transform }: HandPart): ReactNode {
  const colors = useColors();

  return (
    <G transform={transform}>
      <Path d={outline} fill={colors.border} stroke={colors.textPrimary} strokeWidth={1.8} />
      {creases && (
        <Path d={creases} stroke={colors.textPrimary} strokeOpacity={0.5} strokeWidth={1.3} />
      )}
      {nail && <Path d={nail} fill={colors.textSecondary} fillOpacity={0.4} />}
      {wristStrap && <Path d={wristStrap} stroke={colors.accent} strokeWidth={8} />}
    </G>
  );
}
