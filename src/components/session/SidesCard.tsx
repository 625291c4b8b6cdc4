import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { GroupStats } from '@/logic/stats/speedStats';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { SpeedBar } from '../ui/stats/SpeedBar';
import { TextColumn } from '../ui/TextColumn';

interface SidesCardProps {
  title: string;
  sides: (GroupStats & { label: string })[];
}

/** Compares the average speeds of `sides`. Renders nothing if there is none. */
export function SidesCard({ title, sides }: SidesCardProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  if (sides.length === 0) return null;
  const highestAverageKmh = Math.max(...sides.map((side) => side.averageKmh));

  return (
    <Card title={title} accessory={translate('common.averageSpeed')}>
      {sides.map(({ label, swingCount, bestKmh, averageKmh }) => (
        <View key={label} accessible style={styles.side}>
          <Row isJustified>
            <TextColumn>
              <AppText variant="bodyStrong">{label}</AppText>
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
