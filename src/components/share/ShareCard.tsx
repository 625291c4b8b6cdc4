import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLocalization } from '@/hooks/useLocalization';
import type { SportId } from '@/logic/models/sport';
import type { LocalTime } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { ArcBackdrop } from '../ui/brand/ArcBackdrop';
import { Wordmark } from '../ui/brand/Wordmark';
import type { Domain, Plot } from '../ui/charts/plot';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';
import { QuantityText } from '../ui/stats/QuantityText';
import { RecordBadge } from '../ui/stats/RecordBadge';

/** The card has the same layout on every phone, and its preview is scaled to fit. */
export const SHARE_CARD_SIZE = { width: 360, height: 450 } as const;

const GRAPH_HEIGHT = 124;
const GRAPH_BOUNDS = { left: 0, right: SHARE_CARD_SIZE.width, top: 8, bottom: GRAPH_HEIGHT - 2 };

interface ShareCardProps {
  sportId: SportId;
  title: string;
  speedLabel: string;
  speedKmh: number;
  isRecord: boolean;
  startTime: LocalTime;
  details: string;
  xDomain: Domain;
  /** Returns the SVG elements of the graph, whose y axis runs from 0 to `speedKmh`. */
  renderSeries: (plot: Plot) => ReactNode;
}

export function ShareCard({
  sportId,
  title,
  speedLabel,
  speedKmh,
  isRecord,
  startTime,
  details,
  xDomain,
  renderSeries,
}: ShareCardProps): ReactNode {
  const { translate, formatDate, formatSpeed } = useLocalization();
  const plot: Plot = {
    ...GRAPH_BOUNDS,
    xScale: scaleLinear(xDomain, [GRAPH_BOUNDS.left, GRAPH_BOUNDS.right]),
    yScale: scaleLinear([0, speedKmh], [GRAPH_BOUNDS.bottom, GRAPH_BOUNDS.top]),
  };

  return (
    <View style={styles.card}>
      <ArcBackdrop />
      <Row isJustified style={styles.section}>
        <Wordmark />
        {isRecord && <RecordBadge label={translate('share.personalRecord')} />}
      </Row>
      <View style={styles.section}>
        <Row style={styles.title}>
          <Icon glyph={SPORT_GLYPHS[sportId]} color="accentText" />
          <AppText variant="headerTitle" style={layoutStyles.shrink}>
            {title}
          </AppText>
        </Row>
        <AppText variant="label" color="textSecondary">
          {speedLabel}
        </AppText>
        <QuantityText quantity={formatSpeed(speedKmh)} variant="reading" color="accentText" />
      </View>
      <Svg width={SHARE_CARD_SIZE.width} height={GRAPH_HEIGHT}>
        {renderSeries(plot)}
      </Svg>
      <Row isJustified style={styles.section}>
        <AppText variant="caption" color="textSecondary">
          {formatDate(startTime, 'longDate')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...SHARE_CARD_SIZE, justifyContent: 'space-between', paddingVertical: SPACING.xl },
  section: { paddingHorizontal: SPACING.xl },
  title: { marginVertical: SPACING.md },
});
