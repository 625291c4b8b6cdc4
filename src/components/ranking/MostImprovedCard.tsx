import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { findMostImproved, type Improvement, type Score } from '@/logic/stats/ranking';
import { SPACING } from '@/theme/metrics';

import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerTitle } from '../players/PlayerTitle';
import { AppText } from '../ui/AppText';
import { AccentCard } from '../ui/cards/AccentCard';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { TextColumn } from '../ui/TextColumn';

function ImprovementCard({ playerId, speedKmh, baselineKmh }: Improvement): ReactNode {
  const { translate, formatSpeedDifference } = useLocalization();
  const player = usePlayer(playerId);

  return (
    <AccentCard>
      <Row accessible testID="most-improved" gap="md" style={styles.content}>
        <PlayerAvatar player={player} size="lg" />
        <Row isJustified style={layoutStyles.fill}>
          <TextColumn>
            <AppText variant="label" color="textSecondary">
              {translate('ranking.mostImproved')}
            </AppText>
            <PlayerTitle player={player} />
          </TextColumn>
          <QuantityText quantity={formatSpeedDifference(speedKmh, baselineKmh)} color="success" />
        </Row>
      </Row>
    </AccentCard>
  );
}

/** Renders nothing if no player of `scores` has improved. */
export function MostImprovedCard({ scores }: { scores: readonly Score[] }): ReactNode {
  const improvement = findMostImproved(scores);
  return improvement && <ImprovementCard {...improvement} />;
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.md },
});
