import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import type { RankedScore } from '@/logic/stats/ranking';
import { SPACING } from '@/theme/metrics';

import { ChangeText } from './ChangeText';
import { ShareCardName } from './ShareCardName';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { AppText } from '../ui/AppText';

function LargeScore({
  score,
  isOnlyScore,
}: {
  score: RankedScore;
  isOnlyScore: boolean;
}): ReactNode {
  const { formatSpeed } = useLocalization();
  const player = usePlayer(score.playerId);

  return (
    <View style={styles.score}>
      <PlayerAvatar player={player} size="xl" />
      <AppText
        variant={isOnlyScore ? 'reading' : 'valueLarge'}
        color={score.rank === 1 ? 'accentText' : 'textPrimary'}
      >
        {formatSpeed(score.speedKmh).value}
      </AppText>
      <ShareCardName player={player} variant="button" align="center" numberOfLines={3} />
      {score.change && <ChangeText change={score.change} variant="body" />}
    </View>
  );
}

/** Fills the free height of a share card with one or two scores, side by side. */
export function ShareScores({ scores }: { scores: readonly RankedScore[] }): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.scores}>
        {scores.map((score) => (
          <LargeScore key={score.playerId} score={score} isOnlyScore={scores.length === 1} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  scores: { flexDirection: 'row', gap: SPACING.sm },
  score: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
