import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import type { SwingSummary } from '@/logic/models/swing';
import { computeSpeedStats } from '@/logic/stats/speedStats';
import { getLocalStartTime } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { openSession } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { Chevron } from '../ui/Chevron';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface HeaderProps {
  /** The swings under the header. Never empty. */
  swings: SwingSummary[];
}

export function DayHeader({ swings }: HeaderProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const formatDay = useDayFormatter();
  const { swingCount, bestKmh } = computeSpeedStats(swings);

  return (
    <Row isJustified style={styles.dayHeader}>
      <AppText role="heading" variant="sectionTitle">
        {formatDay(getLocalStartTime(swings[0]), 'weekdayMonthDay')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(
          translate('common.swingCount', { count: swingCount }),
          translate('session.bestSpeed', { speed: formatSpeed(bestKmh).text }),
        )}
      </AppText>
    </Row>
  );
}

export function SessionHeader({ swings }: HeaderProps): ReactNode {
  const { translate } = useLocalization();
  const [{ sessionId, sportId }] = swings;
  const title = translate(`session.title.${sportId}`);
  const swingCountText = translate('common.swingCount', { count: swings.length });

  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(title, swingCountText)}
      onPress={() => openSession(sessionId)}
      style={styles.sessionHeader}
    >
      <Row isJustified style={layoutStyles.fill}>
        <AppText variant="label" color="accentText">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {swingCountText}
        </AppText>
      </Row>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dayHeader: { alignItems: 'baseline', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  sessionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
  },
});
