import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecord } from '@/hooks/useRecord';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import type { SportId } from '@/logic/models/sport';
import { getLocalStartTime } from '@/logic/time/localTime';
import { RADIUS, SPACING } from '@/theme/metrics';

import { RecordLink } from './RecordLink';
import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Chevron } from '../ui/Chevron';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { QuantityText } from '../ui/stats/QuantityText';

const MEDAL_SIZE = 52;

/** The headline figure of Progress. */
export function RecordHeadline({ sportId }: { sportId: SportId }): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const { translate, formatSpeed } = useLocalization();
  const formatDay = useDayFormatter();
  const record = useRecord(sportId);
  const title = translate('progress.sportRecord', { sport: translate(`sports.${sportId}`) });
  const speed = record && formatSpeed(record.maxSpeedKmh);
  const day = record && formatDay(getLocalStartTime(record));
  const emptyMessage = translate('progress.noRecord');

  return (
    <RecordLink
      swingId={record?.id}
      accessibilityLabel={joinSpokenDetails(title, speed?.text ?? emptyMessage, day)}
      style={[styles.headline, speed && styles.headlineWithSpeed]}
    >
      <View style={[surface, record && selected, layoutStyles.centered, styles.medal]}>
        <Icon glyph={Trophy} color={record ? 'accentText' : 'textSecondary'} />
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="label" color="textSecondary">
          {joinDetails(title, day)}
        </AppText>
        {speed ? (
          <QuantityText quantity={speed} variant="metric" color="accentText" />
        ) : (
          <AppText variant="sectionTitle">{emptyMessage}</AppText>
        )}
      </View>
      {record && <Chevron />}
    </RecordLink>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  medal: { width: MEDAL_SIZE, height: MEDAL_SIZE, borderRadius: RADIUS.full },
  // Digits have no descenders, so their line box already leaves space below them.
  headlineWithSpeed: { paddingBottom: SPACING.xs },
});
