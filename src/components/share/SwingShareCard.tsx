import { maxIndex } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import { summarizeSwing, type Swing, type SwingPath } from '@/logic/models/swing';
import { getTempoRatio } from '@/logic/stats/tempoStats';
import { getLocalStartTime } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { ShareCard } from './ShareCard';
import { ShareGraph } from './ShareGraph';
import { StillPathFigure } from '../path/StillPathFigure';
import { AreaCurve, PointMarker } from '../ui/charts/Curves';
import { projectPoints, type Plot } from '../ui/charts/plot';

interface SwingShareCardProps {
  swing: Swing;
  /** Shown instead of the speed curve. */
  path: SwingPath | null;
}

export function SwingShareCard({ swing, path }: SwingShareCardProps): ReactNode {
  const { translate, formatDuration, formatAcceleration, formatRatio } = useLocalization();
  const isRecord = useIsRecord(swing.id);
  const details = swing.tempo
    ? translate('tempo.value', { ratio: formatRatio(getTempoRatio(swing.tempo)).text })
    : joinDetails(
        formatDuration(swing.durationMs).text,
        formatAcceleration(swing.peakAccelMs2).text,
      );

  return (
    <ShareCard
      playerId={swing.playerId}
      sportId={swing.sportId}
      title={translate(`sports.${swing.sportId}`)}
      speedLabel={path ? undefined : translate('swing.maxSpeed')}
      speedKmh={swing.maxSpeedKmh}
      isRecord={isRecord}
      startTime={getLocalStartTime(summarizeSwing(swing))}
      details={details}
    >
      {path ? (
        <View style={styles.path}>
          <StillPathFigure swing={swing} path={path} />
        </View>
      ) : (
        <SpeedCurve swing={swing} />
      )}
    </ShareCard>
  );
}

function SpeedCurve({ swing }: { swing: Swing }): ReactNode {
  const points = swing.samples.map(({ tMs, speedKmh }) => ({ x: tMs, y: speedKmh }));

  function renderSeries(plot: Plot): ReactNode {
    const plotPoints = projectPoints(plot, points);
    const peakPoint = plotPoints[maxIndex(points, ({ y }) => y)];
    return (
      <>
        <AreaCurve points={plotPoints} baselineY={plot.bottom} />
        {peakPoint && <PointMarker point={peakPoint} color="textPrimary" />}
      </>
    );
  }

  return (
    <ShareGraph
      xDomain={[0, swing.durationMs]}
      maxSpeedKmh={swing.maxSpeedKmh}
      renderSeries={renderSeries}
    />
  );
}

const styles = StyleSheet.create({
  // Extends into the empty part of the speed's line box.
  path: { flex: 1, marginTop: -SPACING.md },
});
