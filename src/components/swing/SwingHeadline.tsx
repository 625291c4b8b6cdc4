import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFastestOtherKmh } from '@/hooks/useFastestOtherKmh';
import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useSwingStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import type { Swing } from '@/logic/models/swing';

import { RadarEstimate } from '../radar/RadarEstimate';
import { Headline } from '../ui/stats/Headline';
import { RecordBadge } from '../ui/stats/RecordBadge';
import { SpeedComparison } from '../ui/stats/SpeedComparison';
import { getSetKindMark } from '../workout/setKindMarks';

/** The max speed, and its difference from the same player's fastest other swing of the sport. */
export function SwingHeadline({ swing }: { swing: Swing }): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const isRecord = useIsRecord(swing.id);
  const isHistoryLoaded = useSwingStore((state) => state.loadStatus === 'ready');
  const fastestOtherKmh = useFastestOtherKmh(swing.id, swing.sportId, swing.playerId);
  const mark = getSetKindMark(swing);
  const label = joinDetails(translate('swing.maxSpeed'), mark && translate(mark.labelKey));

  return (
    <View>
      <Headline label={label} quantity={formatSpeed(swing.maxSpeedKmh)}>
        {isRecord && <RecordBadge label={translate('common.record')} />}
        {isHistoryLoaded && fastestOtherKmh !== undefined && (
          <SpeedComparison
            speedKmh={swing.maxSpeedKmh}
            baselineKmh={fastestOtherKmh}
            label={translate(isRecord ? 'swing.overNextBest' : 'swing.versusRecord')}
            tieLabel={translate(isRecord ? 'swing.tiesNextBest' : 'swing.tiesRecord')}
          />
        )}
      </Headline>
      <RadarEstimate
        speedKmh={swing.maxSpeedKmh}
        sportId={swing.sportId}
        playerId={swing.playerId}
      />
    </View>
  );
}
