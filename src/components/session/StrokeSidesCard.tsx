import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { SwingSummary } from '@/logic/models/swing';
import { computeStrokeSideStats } from '@/logic/stats/strokeSides';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { SpeedBar } from '../ui/stats/SpeedBar';
import { TextColumn } from '../ui/TextColumn';

/** Compares forehands with backhands. Renders nothing if no swing has a stroke side. */
export function StrokeSidesCard({ swings }: { swings: SwingSummary[] }): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const sides = computeStrokeSideStats(swings);
  if (sides.length === 0) return null;
  const highestAverageKmh = Math.max(...sides.map((side) => side.averageKmh));

  return (
    <Card title={translate('swing.stroke')} accessory={translate('common.averageSpeed')}>
      {sides.map(({ strokeSide, swingCount, bestKmh, averageKmh }) => (
        <View key={strokeSide} accessible style={styles.side}>
          <Row isJustified>
            <TextColumn>
              <AppText variant="bodyStrong">{translate(`strokeSides.${strokeSide}`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {joinDetails(
                  translate('common.swingCount', { count: swingCount }),
                  translate('session.bestSpeed', { speed: formatSpeed(bestKmh).text }),
                )}
              </AppText>
            </TextColumn>
            <QuantityText quantity={formatSpeed(averageKmh)} variant="valueSmall" />
          </Row>
          {sides.length > 1 && <SpeedBar ratio={averageKmh / highestAverageKmh} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  side: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
