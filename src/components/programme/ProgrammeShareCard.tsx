import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { ProgrammeProgress } from '@/logic/programme/programmeProgress';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { getDayIndex, getDayStart } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { describeDoneCount, getHeadline } from './programmeTexts';
import { DailyBestChart } from '../share/DailyBestChart';
import { ShareCardFrame } from '../share/ShareCardFrame';
import { ShareCardHeading } from '../share/ShareCardHeading';
import { AppText } from '../ui/AppText';
import { QuantityText } from '../ui/stats/QuantityText';

interface ProgrammeShareCardProps {
  progress: ProgrammeProgress;
  /** The session of the last workout. */
  finalResult: SessionStats;
}

/** The image of a completed programme. */
export function ProgrammeShareCard({ progress, finalResult }: ProgrammeShareCardProps): ReactNode {
  const localization = useLocalization();
  const { translate, formatDate } = localization;
  const { playerId, sportId, startTime } = finalResult;
  const { label, quantity } = getHeadline(progress, localization);
  const days = progress.tests.map((test) => ({
    dayIndex: getDayIndex(test.startTime),
    bestKmh: test.speedKmh,
  }));

  return (
    <ShareCardFrame
      accessory={translate('programme.completed')}
      date={startTime}
      details={describeDoneCount(progress, translate)}
    >
      <View>
        <View style={styles.heading}>
          <ShareCardHeading
            playerId={playerId}
            sportId={sportId}
            title={joinDetails(translate('programme.title'), translate(`sports.${sportId}`))}
          />
        </View>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <QuantityText quantity={quantity} variant="reading" color="accentText" />
      </View>
      {days.length > 0 && (
        <DailyBestChart
          days={days}
          formatDay={(dayIndex) => formatDate(getDayStart(dayIndex), 'monthDay')}
        />
      )}
    </ShareCardFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.md },
});
