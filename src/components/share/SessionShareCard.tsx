import type { ReactNode } from 'react';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useSessionTitle } from '@/hooks/useSessionTitle';
import { joinDetails } from '@/i18n/joinDetails';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { computeSpeedBuckets } from '@/logic/stats/speedBuckets';

import { ShareCard } from './ShareCard';
import { ShareGraph } from './ShareGraph';
import { Bars } from '../ui/charts/Bars';

/** Aligns the outer bars with the card's text, as a fraction of the width of all bars. */
const SIDE_MARGIN_RATIO = 0.075;

/** In a longer session, each bar is the best of several swings. */
const MAX_BAR_COUNT = 60;

export function SessionShareCard({ stats }: { stats: SessionStats }): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const title = useSessionTitle(stats.sessionId);
  const { sportId, swings, swingCount, bestSwingIndex } = stats;
  const isRecord = useIsRecord(swings[bestSwingIndex].id);
  const buckets = computeSpeedBuckets(swings, MAX_BAR_COUNT);
  const points = buckets.map(({ bestKmh }, bucketIndex) => ({ x: bucketIndex + 0.5, y: bestKmh }));
  const sideMargin = buckets.length * SIDE_MARGIN_RATIO;

  return (
    <ShareCard
      playerId={stats.playerId}
      sportId={sportId}
      title={title ?? translate(`session.title.${sportId}`)}
      speedLabel={translate('common.best')}
      speedKmh={stats.bestKmh}
      isRecord={isRecord}
      startTime={stats.startTime}
      details={joinDetails(
        translate('common.swingCount', { count: swingCount }),
        stats.averageKmh !== undefined &&
          translate('session.averageSpeed', { speed: formatSpeed(stats.averageKmh).text }),
      )}
    >
      <ShareGraph
        xDomain={[-sideMargin, buckets.length + sideMargin]}
        maxSpeedKmh={stats.bestKmh}
        renderSeries={(plot) => (
          <Bars
            plot={plot}
            points={points}
            xStep={1}
            color="accent"
            highlightedIndex={buckets.findIndex(
              (bucket) => bucket.bestSwingIndex === bestSwingIndex,
            )}
          />
        )}
      />
    </ShareCard>
  );
}
