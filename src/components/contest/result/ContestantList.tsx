import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { ContestResult } from '@/logic/contests/contestResult';

import { RankingRow } from '../../ranking/RankingRow';
import { openSession } from '../../shell/navigation';
import { CardList } from '../../ui/cards/CardList';

/** Every contestant. A ranked player's row opens their session. */
export function ContestantList({ scores, unrankedPlayerIds }: ContestResult): ReactNode {
  const { translate } = useLocalization();

  return (
    <CardList>
      {scores.map((score) => (
        <RankingRow
          key={score.playerId}
          playerId={score.playerId}
          score={score}
          hasNewRecord={score.hasNewRecord}
          onPress={() => openSession(score.swings[0].sessionId)}
        />
      ))}
      {unrankedPlayerIds.map((playerId) => (
        <RankingRow
          key={playerId}
          playerId={playerId}
          caption={translate('contest.result.noSwings')}
        />
      ))}
    </CardList>
  );
}
