import { max } from 'd3-array';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useSwingStore } from '@/hooks/useStores';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Swing } from '@/logic/models/swing';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { RecordBadge } from '../ui/stats/RecordBadge';
import { TextColumn } from '../ui/TextColumn';

const MIN_COMPARISON_WIDTH = 90;

/** The max speed, and its difference from the fastest other swing of the sport. */
export function MaxSpeedCard({ swing }: { swing: Swing }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { translate, formatSpeed, formatSpeedChange } = useLocalization();
  const isRecord = useIsRecord(swing.id);
  const isHistoryLoaded = useSwingStore((state) => state.loadStatus === 'ready');
  const sportSwings = useSportSwings(swing.sportId);
  const fastestOtherKmh = useMemo(
    () => max(sportSwings, (other) => (other.id === swing.id ? undefined : other.maxSpeedKmh)),
    [sportSwings, swing.id],
  );
  const label = translate('swing.maxSpeed');
  const speed = formatSpeed(swing.maxSpeedKmh);

  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[colors.accentSurface, colors.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Row isJustified>
        <View accessible role="group" accessibilityLabel={joinSpokenDetails(label, speed.text)}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <QuantityText quantity={speed} variant="metric" color="accentText" />
        </View>
        <TextColumn minWidth={MIN_COMPARISON_WIDTH} style={styles.comparison}>
          {isRecord && <RecordBadge label={translate('common.record')} />}
          {isHistoryLoaded && fastestOtherKmh !== undefined && (
            <View accessible style={styles.difference}>
              <AppText
                variant="captionStrong"
                color={isRecord ? 'success' : 'textPrimary'}
                align="end"
              >
                {formatSpeedChange(swing.maxSpeedKmh - fastestOtherKmh).text}
              </AppText>
              <AppText variant="caption" color="textSecondary" align="end">
                {translate(isRecord ? 'swing.overNextBest' : 'swing.versusRecord')}
              </AppText>
            </View>
          )}
        </TextColumn>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderColor: colors.accentMuted, overflow: 'hidden' },
  comparison: { alignItems: 'flex-end', gap: SPACING.xs },
  difference: { alignSelf: 'stretch' },
}));
