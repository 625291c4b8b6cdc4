import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasuredSelection } from '@/hooks/useMeasuredSelection';
import { useRecord } from '@/hooks/useRecord';
import { useStores } from '@/hooks/useStores';
import { useStrokeSpeedKmh } from '@/hooks/useStrokeSpeedKmh';
import { useColors } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { getGaugeMaximum } from '@/logic/gaugeRange';
import type { SwingSummary } from '@/logic/models/swing';
import { convertFromKmh } from '@/logic/speedUnits';

import { GaugeArc } from './GaugeArc';
import { GaugeFace } from './GaugeFace';
import { GaugeMarkers } from './GaugeMarkers';
import { GaugeTexts } from './GaugeTexts';

interface SpeedGaugeProps {
  lastSwing: SwingSummary | undefined;
  /** Relative to `GAUGE_SIZE`. */
  scale: number;
}

/** Shows the live speed during a stroke, and the max speed of `lastSwing` at any other time. */
export function SpeedGauge({ lastSwing, scale }: SpeedGaugeProps): ReactNode {
  const colors = useColors();
  const { translate, formatSpeed, unit } = useLocalization();
  const { player, sportId } = useMeasuredSelection();
  const recordKmh = useRecord(sportId, player.id)?.maxSpeedKmh;
  const goalKmh = useGoalKmh(sportId, player.id);
  const strokeSpeedKmh = useStrokeSpeedKmh({
    liveSpeedStore: useStores().liveSpeedStore,
    lastSwingId: lastSwing?.id,
    isPaused: !useIsFocused(),
  });

  const speedKmh = strokeSpeedKmh ?? lastSwing?.maxSpeedKmh ?? null;
  const isHeld = strokeSpeedKmh === null && lastSwing !== undefined;
  const label = translate(isHeld ? 'measure.lastSwing' : 'measure.liveSpeed');
  const maximum = getGaugeMaximum(sportId, unit, Math.max(recordKmh ?? 0, goalKmh ?? 0));

  function getRatio(valueKmh: number): number {
    return Math.min(convertFromKmh(valueKmh, unit) / maximum, 1);
  }

  return (
    <GaugeFace
      accessibilityLabel={joinSpokenDetails(label, formatSpeed(speedKmh ?? 0).text)}
      scale={scale}
    >
      <GaugeArc
        ratio={getRatio(speedKmh ?? 0)}
        startColor={colors.accentDeep}
        endColor={colors.accentBright}
        glowColor={colors.accentGlow}
        scale={scale}
      />
      <GaugeMarkers
        recordRatio={recordKmh && getRatio(recordKmh)}
        goalRatio={goalKmh && getRatio(goalKmh)}
        scale={scale}
      />
      <GaugeTexts label={label} speedKmh={speedKmh} maximum={maximum} scale={scale} />
    </GaugeFace>
  );
}
