import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';

import { useTodayIndex } from '@/hooks/useClock';
import { useLocalization } from '@/hooks/useLocalization';
import { useSportSwings } from '@/hooks/useSportSwings';
import type { RadarMatch } from '@/logic/models/player';
import type { SportId } from '@/logic/models/sport';
import { MIN_BASELINE_SWING_COUNT, selectBaselineSwings } from '@/logic/radar/radarMatch';
import { computeGroupStats } from '@/logic/stats/speedStats';

import { RadarForm } from './RadarForm';
import { useRadarMatch, useRadarMatchSetter } from './useRadarMatch';
import { HistoryLoadGate } from '../storage/HistoryLoadGate';
import { StorageNotice } from '../storage/StorageNotice';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/cards/Banner';

interface RadarEditorProps {
  sportId: SportId;
  playerId: string;
  onDone: () => void;
}

/** The content of a sheet that sets, replaces or removes one player's match in one sport. */
export function RadarEditor({ sportId, playerId, onDone }: RadarEditorProps): ReactNode {
  const { translate, formatGoalSpeed, formatSpeed } = useLocalization();
  const match = useRadarMatch(sportId, playerId);
  const setMatch = useRadarMatchSetter(sportId, playerId);
  const baselineSwings = selectBaselineSwings(useSportSwings(sportId, playerId), useTodayIndex());
  const { swingCount, averageKmh } = computeGroupStats(baselineSwings);
  const missingSwingCount = MIN_BASELINE_SWING_COUNT - swingCount;

  function saveMatch(newMatch: RadarMatch | null): void {
    setMatch(newMatch);
    onDone();
  }

  return (
    <>
      <HistoryLoadGate>
        <StorageNotice />
        {missingSwingCount > 0 ? (
          <Banner
            title={translate('radar.missingSwings', { count: missingSwingCount })}
            message={translate('radar.missingSwingsHint')}
          />
        ) : (
          <RadarForm
            key={sportId}
            measuredKmh={averageKmh}
            swingCount={swingCount}
            onSubmit={saveMatch}
          />
        )}
      </HistoryLoadGate>
      {match && (
        <Banner
          tone="success"
          glyph={Radar}
          message={translate('radar.currentMatch', {
            measured: formatSpeed(match.measuredKmh).text,
            radar: formatGoalSpeed(match.radarKmh).text,
          })}
          action={{ label: translate('radar.remove'), onPress: () => saveMatch(null) }}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {translate('radar.scope')}
      </AppText>
    </>
  );
}
