import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { LocalTime } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { ArcBackdrop } from '../ui/brand/ArcBackdrop';
import { Wordmark } from '../ui/brand/Wordmark';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';

/** The card has the same layout on every phone, and its preview is scaled to fit. */
export const SHARE_CARD_SIZE = { width: 360, height: 450 } as const;

export const SHARE_CARD_PADDING = SPACING.xl;

interface ShareCardFrameProps {
  /** Shown opposite the wordmark. A string is set as a label. */
  accessory: ReactNode;
  date: LocalTime;
  /** Shown opposite `date`. */
  details: string;
  children: ReactNode;
}

/** The background, the wordmark and the last line of every shared image. */
export function ShareCardFrame({
  accessory,
  date,
  details,
  children,
}: ShareCardFrameProps): ReactNode {
  const { formatDate } = useLocalization();

  return (
    <View style={SHARE_CARD_SIZE}>
      <ArcBackdrop />
      <View style={styles.content}>
        <Row isJustified>
          <Wordmark />
          {typeof accessory === 'string' ? (
            <AppText variant="label" color="textSecondary" align="end" style={layoutStyles.fill}>
              {accessory}
            </AppText>
          ) : (
            accessory
          )}
        </Row>
        {children}
        <Row isJustified>
          <AppText variant="caption" color="textSecondary">
            {formatDate(date, 'longDate')}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={layoutStyles.shrink}>
            {details}
          </AppText>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between', padding: SHARE_CARD_PADDING },
});
