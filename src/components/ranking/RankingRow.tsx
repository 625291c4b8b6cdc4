import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { isImprovement, type RankedScore, type Score } from '@/logic/stats/ranking';
import { SPACING } from '@/theme/metrics';

import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerName } from '../players/PlayerName';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { NO_VALUE, QuantityText } from '../ui/stats/QuantityText';
import { RecordBadge } from '../ui/stats/RecordBadge';
import { TextColumn } from '../ui/TextColumn';
import { Touchable } from '../ui/Touchable';

/** Fits three digits. */
const RANK_WIDTH = 28;

function useScoreCaption(score: Score | undefined): string {
  const { translate, formatSpeedDifference } = useLocalization();
  if (!score) return translate('progress.empty');
  if (score.hasNoRegularSwing) return translate('ranking.noRegularSwing');
  if (!score.change) return translate('ranking.firstTime');

  const { speedKmh, baselineKmh } = score.change;
  return translate('ranking.change', {
    change: formatSpeedDifference(speedKmh, baselineKmh).value,
  });
}

interface RankingRowProps {
  playerId: string;
  /** Absent for an unranked player. */
  score?: RankedScore;
  /** Replaces the line under the name. */
  caption?: string;
  hasNewRecord?: boolean;
  onPress?: () => void;
}

/** One row of a `CardList`: a player's rank, name, change and speed. */
export function RankingRow({
  playerId,
  score,
  caption,
  hasNewRecord,
  onPress,
}: RankingRowProps): ReactNode {
  const { translate, formatNumber, formatSpeed } = useLocalization();
  const getDisplayName = useDisplayName();
  const player = usePlayer(playerId);
  const scoreCaption = useScoreCaption(score);
  const speed = score && formatSpeed(score.speedKmh);
  const isFirst = score?.rank === 1;
  const hasImproved = score?.change && isImprovement(score.change);

  const content = (
    <>
      <AppText
        variant="bodyStrong"
        color={isFirst ? 'accentText' : 'textSecondary'}
        align="center"
        style={styles.rank}
      >
        {score ? formatNumber(score.rank) : NO_VALUE}
      </AppText>
      <PlayerAvatar player={player} />
      <Row isJustified style={[layoutStyles.fill, styles.details]}>
        <TextColumn>
          <Row style={styles.name}>
            <PlayerName
              player={player}
              color={score ? 'textPrimary' : 'textSecondary'}
              numberOfLines={2}
            />
            {hasNewRecord && <RecordBadge label={translate('common.record')} />}
          </Row>
          <AppText variant="caption" color={hasImproved ? 'success' : 'textSecondary'}>
            {caption ?? scoreCaption}
          </AppText>
        </TextColumn>
        {speed && (
          <QuantityText
            quantity={speed}
            variant="valueSmall"
            color={isFirst ? 'accentText' : 'textPrimary'}
          />
        )}
      </Row>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(
        score && translate('ranking.rank', { rank: score.rank }),
        getDisplayName(player),
        speed?.text,
        caption ?? scoreCaption,
        hasNewRecord && translate('measure.newRecord'),
      )}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  rank: { minWidth: RANK_WIDTH, marginHorizontal: SPACING.xs },
  name: { flexWrap: 'wrap' },
  details: { marginStart: SPACING.md },
});
