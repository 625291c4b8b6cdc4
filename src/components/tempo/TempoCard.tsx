import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { SwingTempo } from '@/logic/models/swing';
import { SPACING } from '@/theme/metrics';

import { PartBar } from '../path/PartBar';
import { PART_COLORS } from '../path/pathParts';
import { Card } from '../ui/cards/Card';
import { LegendValue } from '../ui/charts/Legend';
import { LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';

interface TempoCardProps {
  title: string;
  ratio: number;
  tempo: SwingTempo;
  /** A further figure, shown after the two durations. */
  children?: ReactNode;
}

/** The ratio of backswing to downswing, over a bar of their durations. */
export function TempoCard({ title, ratio, tempo, children }: TempoCardProps): ReactNode {
  const { translate, formatRatio, formatSeconds } = useLocalization();
  const { backswingMs, downswingMs } = tempo;

  return (
    <Card title={title} accessory={<QuantityText quantity={formatRatio(ratio)} />}>
      <View style={[LEFT_TO_RIGHT_STYLE, styles.timeline]}>
        <PartBar
          height={SPACING.sm}
          spans={[
            { part: 'backswing', startMs: -backswingMs, endMs: 0 },
            { part: 'forwardSwing', startMs: 0, endMs: downswingMs },
          ]}
        />
        <Row isJustified>
          <LegendValue
            color={PART_COLORS.backswing}
            label={translate('path.parts.backswing')}
            quantity={formatSeconds(backswingMs)}
          />
          <LegendValue
            color={PART_COLORS.forwardSwing}
            label={translate('path.parts.downswing')}
            quantity={formatSeconds(downswingMs)}
          />
          {children}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.sm },
});
