import { maxIndex } from 'd3-array';
import type { ReactNode } from 'react';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import { summarizeSwing, type Swing } from '@/logic/models/swing';
import { getLocalStartTime } from '@/logic/time/localTime';

import { ShareCard } from './ShareCard';
import { ShareGraph } from './ShareGraph';
import { AreaCurve, PointMarker } from '../ui/charts/Curves';
import { projectPoints, type Plot } from '../ui/charts/plot';

export function SwingShareCard({ swing }: { swing: Swing }): ReactNode {
  const { translate, formatDuration, formatAcceleration } = useLocalization();
  const isRecord = useIsRecord(swing.id);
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
    <ShareCard
      playerId={swing.playerId}
      sportId={swing.sportId}
      title={translate(`sports.${swing.sportId}`)}
      speedLabel={translate('swing.maxSpeed')}
      speedKmh={swing.maxSpeedKmh}
      isRecord={isRecord}
      startTime={getLocalStartTime(summarizeSwing(swing))}
      details={joinDetails(
        formatDuration(swing.durationMs).text,
        formatAcceleration(swing.peakAccelMs2).text,
      )}
    >
      <ShareGraph
        xDomain={[0, swing.durationMs]}
        maxSpeedKmh={swing.maxSpeedKmh}
        renderSeries={renderSeries}
      />
    </ShareCard>
  );
}
