import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { LocalTime } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { ShareCardFrame } from './ShareCardFrame';
import { ShareCardHeading, type ShareCardHeadingProps } from './ShareCardHeading';
import { AppText } from '../ui/AppText';
import { QuantityText } from '../ui/stats/QuantityText';
import { RecordBadge } from '../ui/stats/RecordBadge';

interface ShareCardProps extends ShareCardHeadingProps {
  /** Omit it to leave more height to the figure. */
  speedLabel?: string;
  speedKmh: number;
  isRecord: boolean;
  startTime: LocalTime;
  details: string;
  /** The figure under the speed, such as a `ShareGraph`. */
  children: ReactNode;
}

/** The image of one swing or one session. */
export function ShareCard({
  speedLabel,
  speedKmh,
  isRecord,
  startTime,
  details,
  children,
  ...headingProps
}: ShareCardProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();

  return (
    <ShareCardFrame
      accessory={isRecord && <RecordBadge label={translate('share.personalRecord')} />}
      date={startTime}
      details={details}
    >
      <View>
        <View style={styles.heading}>
          <ShareCardHeading {...headingProps} />
        </View>
        {speedLabel !== undefined && (
          <AppText variant="label" color="textSecondary">
            {speedLabel}
          </AppText>
        )}
        <QuantityText quantity={formatSpeed(speedKmh)} variant="reading" color="accentText" />
      </View>
      {children}
    </ShareCardFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.sm },
});
