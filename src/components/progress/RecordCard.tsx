import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecord } from '@/hooks/useRecord';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { SportId } from '@/logic/models/sport';
import { getLocalStartTime } from '@/logic/time/localTime';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { RecordLink } from './RecordLink';
import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Chevron } from '../ui/Chevron';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';
import { QuantityText } from '../ui/stats/QuantityText';
import { TextColumn } from '../ui/TextColumn';

/** Two cards fit in a row on any phone, and three on none. */
const MIN_CARD_WIDTH = 140;

export function RecordCard({ sportId }: { sportId: SportId }): ReactNode {
  const { surface } = useSurfaceStyles();
  const { translate, formatSpeed } = useLocalization();
  const formatDay = useDayFormatter();
  const record = useRecord(sportId);
  const sportName = translate(`sports.${sportId}`);
  const speed = record && formatSpeed(record.maxSpeedKmh);
  const caption = record ? formatDay(getLocalStartTime(record)) : translate('common.noValue');
  const label = joinSpokenDetails(translate('common.record'), sportName, speed?.text, caption);

  return (
    <TextColumn minWidth={MIN_CARD_WIDTH}>
      <RecordLink swingId={record?.id} accessibilityLabel={label} style={[surface, styles.card]}>
        <Row>
          <Icon
            glyph={SPORT_GLYPHS[sportId]}
            size="md"
            color={record ? 'accentText' : 'textSecondary'}
          />
          <AppText variant="captionStrong" color="textSecondary" style={layoutStyles.fill}>
            {sportName}
          </AppText>
        </Row>
        <QuantityText quantity={speed} color="accentText" />
        <Row isJustified>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          {record && <Chevron />}
        </Row>
      </RecordLink>
    </TextColumn>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: TIGHT_SPACING.xs,
    padding: SPACING.md,
  },
});
