import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { separateMarkerRatios } from '@/logic/gaugeRange';
import { ICON_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { ARC_RADIUS, getGaugeAngleRad, getGaugePoint, SWEEP_RAD } from './gaugeGeometry';
import { Icon } from '../../ui/Icon';

/** The icon and colour that identify each marker, on the gauge and in its legend. */
export const MARKER_ICONS = {
  record: { glyph: Trophy, color: 'accentText' },
  goal: { glyph: Target, color: 'success' },
} as const;

// The record's tick has to stand out on the gold arc.
const TICK_COLORS = { record: 'textPrimary', goal: 'success' } as const;

const TICK_SIZE = { width: 3, height: 24 };
const ICON_CENTER_RADIUS = ARC_RADIUS + 25;

/** Each ratio is a position from 0 to 1 along the arc. */
interface GaugeMarkersProps {
  recordRatio: number | undefined;
  goalRatio: number | undefined;
  /** Relative to `GAUGE_SIZE`. */
  scale: number;
}

export const GaugeMarkers = memo(function GaugeMarkers({
  recordRatio,
  goalRatio,
  scale,
}: GaugeMarkersProps): ReactNode {
  const minIconDistance = (ICON_SIZE.sm + SPACING.xs) / (ICON_CENTER_RADIUS * SWEEP_RAD * scale);
  const [recordIconRatio, goalIconRatio] =
    recordRatio !== undefined && goalRatio !== undefined
      ? separateMarkerRatios(recordRatio, goalRatio, minIconDistance)
      : [];

  return (
    <>
      {goalRatio !== undefined && (
        <Marker kind="goal" ratio={goalRatio} iconRatio={goalIconRatio} scale={scale} />
      )}
      {recordRatio !== undefined && (
        <Marker kind="record" ratio={recordRatio} iconRatio={recordIconRatio} scale={scale} />
      )}
    </>
  );
});

interface MarkerProps {
  kind: keyof typeof MARKER_ICONS;
  ratio: number;
  iconRatio?: number;
  scale: number;
}

/** A tick across the arc, and its icon outside the arc. */
function Marker({ kind, ratio, iconRatio = ratio, scale }: MarkerProps): ReactNode {
  const colors = useColors();

  function getFrame(center: { x: number; y: number }, width: number, height: number): ViewStyle {
    return {
      position: 'absolute',
      left: center.x * scale - width / 2,
      top: center.y * scale - height / 2,
      width,
      height,
    };
  }

  return (
    <>
      <View
        testID={`gauge-${kind}-marker`}
        style={[
          styles.tick,
          getFrame(getGaugePoint(ratio, ARC_RADIUS), TICK_SIZE.width, TICK_SIZE.height * scale),
          {
            backgroundColor: colors[TICK_COLORS[kind]],
            transform: [{ rotate: `${getGaugeAngleRad(ratio)}rad` }],
          },
        ]}
      />
      <View
        style={getFrame(getGaugePoint(iconRatio, ICON_CENTER_RADIUS), ICON_SIZE.sm, ICON_SIZE.sm)}
      >
        <Icon {...MARKER_ICONS[kind]} size="sm" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tick: { borderRadius: RADIUS.full },
});
