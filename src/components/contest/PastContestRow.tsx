import type { ReactNode } from 'react';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import { getContestTime } from '@/logic/contests/contestResult';
import { selectContestSwings, type SwingHistory } from '@/logic/contests/contestSwings';
import { computeStandings } from '@/logic/contests/standings';
import type { Contest } from '@/logic/models/contest';

import { openContestResult } from './navigation';
import { useOutcomeText } from './useOutcomeText';
import { DetailRow } from '../ui/cards/DetailRow';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';

interface PastContestRowProps {
  /** It must have a swing. */
  contest: Contest;
  history: SwingHistory;
}

export function PastContestRow({ contest, history }: PastContestRowProps): ReactNode {
  const { translate } = useLocalization();
  const formatDay = useDayFormatter();
  const standings = computeStandings(selectContestSwings(contest, history), contest.scoring);
  const outcome = useOutcomeText(contest, standings);

  return (
    <DetailRow
      glyph={SPORT_GLYPHS[contest.sportId]}
      title={outcome}
      details={[
        translate(`sports.${contest.sportId}`),
        formatDay(getContestTime(contest)),
        translate('ranking.playerCount', { count: standings.length }),
      ]}
      onPress={() => openContestResult(contest.id)}
    />
  );
}
