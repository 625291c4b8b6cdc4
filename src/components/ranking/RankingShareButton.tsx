import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { RankedScore } from '@/logic/stats/ranking';
import type { LocalTime } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { ShareScores } from './ShareScores';
import { ShareTable } from './ShareTable';
import { computeTableLayout } from './tableLayout';
import { ShareButton } from '../share/ShareButton';
import { ShareCardFrame } from '../share/ShareCardFrame';
import { SportHeading, type SportHeadingProps } from '../share/ShareCardHeading';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

/** A shorter table would leave the card almost empty. */
const MIN_TABLE_ROW_COUNT = 3;

interface RankingShareButtonProps extends SportHeadingProps {
  /** A few words opposite the wordmark. */
  subtitle: string;
  date: LocalTime;
  scores: readonly RankedScore[];
  /** The images state how many these are. */
  unrankedPlayerIds: readonly string[];
}

/** Shares `scores` as a table, in as many images as that takes. Renders nothing without scores. */
export function RankingShareButton({
  sportId,
  title,
  subtitle,
  date,
  scores,
  unrankedPlayerIds,
}: RankingShareButtonProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  if (scores.length === 0) return null;

  const { density, pages } = computeTableLayout(scores);
  const isTable = scores.length >= MIN_TABLE_ROW_COUNT;
  const hasChanges = density !== 'compact' && scores.some((score) => score.change);
  const details = joinDetails(
    translate('ranking.playerCount', { count: scores.length + unrankedPlayerIds.length }),
    unrankedPlayerIds.length > 0 &&
      translate('ranking.unrankedCount', { count: unrankedPlayerIds.length }),
  );

  return (
    <ShareButton label={translate('ranking.share')}>
      {pages.map(({ columns }, pageIndex) => (
        <ShareCardFrame key={pageIndex} accessory={subtitle} date={date} details={details}>
          <Row style={styles.heading}>
            <SportHeading sportId={sportId} title={title} />
            <AppText variant="caption" color="textSecondary">
              {joinDetails(
                pages.length > 1 &&
                  translate('share.position', { number: pageIndex + 1, total: pages.length }),
                formatSpeed(scores[0].speedKmh).unit,
              )}
            </AppText>
          </Row>
          {isTable ? (
            <ShareTable columns={columns} density={density} />
          ) : (
            <ShareScores scores={scores} />
          )}
          {hasChanges && (
            <AppText variant="axis" color="textSecondary" align="end">
              {translate('ranking.change', { change: '+/−' })}
            </AppText>
          )}
        </ShareCardFrame>
      ))}
    </ShareButton>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', marginTop: SPACING.sm },
});
