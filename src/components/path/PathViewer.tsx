import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Swing, SwingPath } from '@/logic/models/swing';
import { buildPathCurve } from '@/logic/pathView/pathCurve';
import { SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { PathFigure } from './PathFigure';
import { getPartLabelKey, PART_COLORS } from './pathParts';
import { PathPill } from './PathPill';
import { PlayButton } from './PlayButton';
import { ReplayScrubber } from './ReplayScrubber';
import { useCamera } from './useCamera';
import { usePathCurve } from './usePathCurve';
import { useReplay } from './useReplay';
import { RecordLegendItem } from '../swing/RecordLegendItem';
import { AppText } from '../ui/AppText';
import { createHorizontalPan } from '../ui/charts/gestures';
import { Legend, LegendItem } from '../ui/charts/Legend';
import { layoutStyles, LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { StatRow } from '../ui/stats/StatRow';
import { TextColumn } from '../ui/TextColumn';

const FIGURE_ASPECT_RATIO = 4 / 3;
const MIN_PLAYBACK_WIDTH = 140;

/** At the default text size. It is fixed, so that the slider keeps its length in every view. */
const VIEWPOINT_PILL_WIDTH = 124;

/** Leaves a drag that starts near either edge of the screen to the system's back gesture. */
const ORBIT_HIT_SLOP = { horizontal: -SPACING.xl };

interface PathViewerProps {
  swing: Swing;
  path: SwingPath;
  /** The player's record, if that is another swing. */
  recordSwing: Swing | null;
}

/** The hand's path in 3D, with its camera and replay controls and its figures. */
export function PathViewer({ swing, path, recordSwing }: PathViewerProps): ReactNode {
  const { translate, formatAngle, formatLength, formatSpeed } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const { curve, bodySide } = usePathCurve(path, swing);
  const { camera, viewpoint, selectNextViewpoint, applyDrag } = useCamera(bodySide);
  const replay = useReplay(curve);
  const [isRecordShown, setIsRecordShown] = useState(false);
  const recordCurve = useMemo(
    () => recordSwing?.path && buildPathCurve(recordSwing.path, recordSwing),
    [recordSwing],
  );
  const referenceCurve = isRecordShown ? recordCurve : null;

  const tilt = formatAngle(path.planeTiltDeg);
  const length = formatLength(path.lengthM);
  const speed = formatSpeed(path.maxHandSpeedKmh);
  const viewpointLabel = translate(`path.viewpoints.${viewpoint ?? 'custom'}`);
  const orbitGesture = createHorizontalPan()
    .hitSlop(ORBIT_HIT_SLOP)
    .onChange(({ changeX, changeY }) => applyDrag(changeX, changeY));

  return (
    <>
      <View>
        <Row>
          <AppText
            variant="unit"
            color="textSecondary"
            align={recordCurve ? 'start' : 'center'}
            style={layoutStyles.fill}
          >
            {translate('path.orbitHint')}
          </AppText>
          {recordCurve && (
            <PathPill
              role="switch"
              aria-checked={isRecordShown}
              accessibilityLabel={translate('path.compare')}
              glyph={Trophy}
              label={translate('common.record')}
              onPress={() => setIsRecordShown(!isRecordShown)}
            />
          )}
        </Row>
        <GestureDetector gesture={orbitGesture}>
          <View
            accessible
            role="img"
            accessibilityLabel={translate('path.summary', {
              length: length.text,
              tilt: tilt.text,
              speed: speed.text,
            })}
            collapsable={false}
            style={styles.figure}
          >
            <PathFigure
              curve={curve}
              referenceCurve={referenceCurve}
              camera={camera}
              timeMs={replay.timeMs}
            />
          </View>
        </GestureDetector>
        <Row gap="xs" style={[LEFT_TO_RIGHT_STYLE, styles.controls]}>
          <TextColumn minWidth={MIN_PLAYBACK_WIDTH} style={styles.playback}>
            <PlayButton replay={replay} />
            <ReplayScrubber curve={curve} sportId={swing.sportId} replay={replay} />
          </TextColumn>
          <PathPill
            accessibilityLabel={joinSpokenDetails(translate('path.viewpoint'), viewpointLabel)}
            accessibilityHint={translate('path.viewpointHint')}
            glyph={Rotate3d}
            label={viewpointLabel}
            onPress={selectNextViewpoint}
            style={{
              width: VIEWPOINT_PILL_WIDTH * Math.min(fontScale, TEXT_VARIANTS.iconLabel.maxScale),
            }}
          />
        </Row>
      </View>
      <View style={styles.legend}>
        <Legend>
          {curve.spans.map(({ part }) => (
            <LegendItem
              key={part}
              color={PART_COLORS[part]}
              label={translate(getPartLabelKey(part, swing.sportId))}
            />
          ))}
        </Legend>
        {recordSwing && referenceCurve && (
          <RecordLegendItem speedKmh={recordSwing.maxSpeedKmh} color="textPrimary" />
        )}
      </View>
      <StatRow
        stats={[
          { label: translate('path.planeTilt'), quantity: tilt },
          { label: translate('path.length'), quantity: length },
          { label: translate('path.handSpeed'), quantity: speed },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { aspectRatio: FIGURE_ASPECT_RATIO },
  controls: { flexWrap: 'wrap', justifyContent: 'center' },
  legend: { alignItems: 'center', paddingBottom: SPACING.xs },
  playback: { flexDirection: 'row' },
});
