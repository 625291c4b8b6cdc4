import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import type { SwingSummary } from '@/logic/models/swing';
import type { HistoryDay } from '@/logic/stats/historyItems';
import { findFastestSwing } from '@/logic/stats/records';
import { getDayStart } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { TextColumn } from '../ui/TextColumn';

const MIN_DETAILS_WIDTH = 150;

interface DayHeaderProps {
  day: HistoryDay;
  /** Names the sport of the day's best swing, in a list that mixes sports. */
  isSportNamed: boolean;
}

export const DayHeader = memo(function DayHeader({ day, isSportNamed }: DayHeaderProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const formatDay = useDayFormatter();
  const swings = day.sessions.flat();
  const bestSwing = findFastestSwing(swings);

  function formatBest({ maxSpeedKmh, sportId }: SwingSummary): string {
    const speed = formatSpeed(maxSpeedKmh).text;
    return isSportNamed
      ? translate('history.bestSpeedInSport', { speed, sport: translate(`sports.${sportId}`) })
      : translate('session.bestSpeed', { speed });
  }

  return (
    <Row isJustified style={styles.header}>
      <AppText role="heading" variant="sectionTitle">
        {formatDay(getDayStart(day.dayIndex), 'weekdayMonthDay')}
      </AppText>
      <TextColumn accessible minWidth={MIN_DETAILS_WIDTH}>
        <AppText variant="captionStrong" color="textSecondary" align="end">
          {translate('common.swingCount', { count: swings.length })}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="end">
          {bestSwing && formatBest(bestSwing)}
        </AppText>
      </TextColumn>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
