import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import { isolateUserText } from '@/i18n/userTextScript';
import type { PlayerReport } from '@/logic/stats/playerReport';
import { getDayIndex, getDayStart } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { ChangeText } from '../ranking/ChangeText';
import { DailyBestChart } from '../share/DailyBestChart';
import { ShareCardFrame } from '../share/ShareCardFrame';
import { ShareCardHeading } from '../share/ShareCardHeading';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { UserText } from '../ui/UserText';

/** A date that is further from the report's own date is ambiguous without its year. */
const MAX_YEARLESS_DAY_COUNT = 300;

interface ReportCardProps {
  report: PlayerReport;
  /** Names the sport and what the report covers. */
  title: string;
  /** One line, or empty. */
  comment: string;
}

export function ReportCard({ report, title, comment }: ReportCardProps): ReactNode {
  const { translate, direction, formatDate, formatSpeed } = useLocalization();
  const { playerId, sportId, period, swingCount, averageKmh, change, changeDay, dailyBests } =
    report;

  // "Today" and "Yesterday" would be wrong by the time that the image is read.
  function formatDay(dayIndex: number): string {
    const isRecent = period.lastDayIndex - dayIndex <= MAX_YEARLESS_DAY_COUNT;
    return formatDate(getDayStart(dayIndex), isRecent ? 'monthDay' : 'mediumDate');
  }

  return (
    <ShareCardFrame
      accessory={translate('report.title')}
      date={getDayStart(period.lastDayIndex)}
      details={joinDetails(
        translate('common.swingCount', { count: swingCount }),
        averageKmh !== undefined &&
          translate('session.averageSpeed', { speed: formatSpeed(averageKmh).text }),
      )}
    >
      <View style={styles.heading}>
        <ShareCardHeading playerId={playerId} sportId={sportId} title={title} />
      </View>
      <View>
        <Row isJustified>
          <AppText variant="label" color="textSecondary">
            {translate('common.best')}
          </AppText>
          {changeDay && (
            <AppText variant="label" color="textSecondary">
              {joinDetails(formatDay(changeDay.dayIndex), formatSpeed(changeDay.bestKmh).value)}
            </AppText>
          )}
        </Row>
        <Row>
          <QuantityText
            quantity={formatSpeed(report.bestKmh)}
            variant="metric"
            color="accentText"
          />
          {change && (
            <View style={layoutStyles.fill}>
              <ChangeText change={change} variant="value" align="end" />
              <AppText variant="caption" color="textSecondary" align="end">
                {translate('report.since', { date: formatDay(getDayIndex(change.baselineTime)) })}
              </AppText>
            </View>
          )}
        </Row>
        {!change && dailyBests.length === 1 && (
          <AppText color="textSecondary">{translate('progress.firstDay')}</AppText>
        )}
      </View>
      {dailyBests.length > 0 && <DailyBestChart days={dailyBests} formatDay={formatDay} />}
      {comment !== '' && (
        <UserText variant="quote" style={styles.comment}>
          {translate('report.quote', { comment: isolateUserText(comment, direction) })}
        </UserText>
      )}
    </ShareCardFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.sm },
  comment: { marginBottom: SPACING.sm },
});
