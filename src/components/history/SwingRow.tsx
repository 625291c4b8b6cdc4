import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useSwingStore } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import type { SwingSummary } from '@/logic/models/swing';
import { getLocalStartTime } from '@/logic/time/localTime';
import { ICON_SIZE, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { openSwing } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';
import { SpeedBar } from '../ui/stats/SpeedBar';
import { TextColumn } from '../ui/TextColumn';
import { Touchable } from '../ui/Touchable';
import { getSetKindMark } from '../workout/setKindMarks';

/** At the default text size. They fit the widest usual values, so that the bars of a list align. */
const MIN_COLUMN_WIDTHS = { speed: 54, bar: 70, time: 60 };

export interface SwingRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  swing: SwingSummary;
  /** The length of the speed bar, relative to that of the session's fastest swing. */
  barRatio: number;
  /** The 1-based position in the session. It replaces the sport's icon. */
  swingNumber?: number;
}

export function SwingRow({
  swing,
  barRatio,
  swingNumber,
  ...accessibilityProps
}: SwingRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { translate, formatDate, formatDuration, formatNumber, formatSpeed } = useLocalization();
  const isRecord = useIsRecord(swing.id);
  const isUnsaved = useSwingStore((state) => state.unsavedSwingIds.has(swing.id));

  const startTime = getLocalStartTime(swing);
  const speed = formatSpeed(swing.maxSpeedKmh);
  const duration = formatDuration(swing.durationMs).text;
  const strokeSide = swing.strokeSide && translate(`strokeSides.${swing.strokeSide}`);
  const mark = getSetKindMark(swing);
  const setKind = mark && translate(mark.labelKey);
  const unsavedText = isUnsaved && translate('history.unsaved');
  const caption = joinDetails(setKind, strokeSide, unsavedText);
  const accessibilityLabel = joinSpokenDetails(
    translate(`sports.${swing.sportId}`),
    speed.text,
    isRecord && translate('common.record'),
    setKind,
    strokeSide,
    formatDate(startTime, 'timeWithSeconds'),
    duration,
    swingNumber !== undefined && translate('session.swingNumber', { number: swingNumber }),
    swing.hasNote && translate('history.hasNote'),
    unsavedText,
  );

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => openSwing(swing.id)}
      style={styles.row}
      {...accessibilityProps}
    >
      {swingNumber === undefined ? (
        <Icon glyph={SPORT_GLYPHS[swing.sportId]} size="md" />
      ) : (
        <AppText variant="captionStrong" color="textSecondary" align="center" style={styles.number}>
          {formatNumber(swingNumber)}
        </AppText>
      )}
      <Row isJustified style={layoutStyles.fill}>
        <AppText
          variant="valueSmall"
          color={isRecord ? 'accentText' : 'textPrimary'}
          style={{ minWidth: MIN_COLUMN_WIDTHS.speed * fontScale }}
        >
          {speed.value}
        </AppText>
        <TextColumn minWidth={MIN_COLUMN_WIDTHS.bar} style={styles.barColumn}>
          <View style={styles.barWithCaption}>
            {(caption !== '' || swing.hasNote) && (
              <Row gap="xs">
                {caption !== '' && (
                  <AppText
                    variant="unit"
                    color={isUnsaved ? 'danger' : 'textSecondary'}
                    style={layoutStyles.shrink}
                  >
                    {caption}
                  </AppText>
                )}
                {swing.hasNote && <Icon glyph={StickyNote} size="sm" />}
              </Row>
            )}
            <SpeedBar ratio={barRatio} />
          </View>
          <View style={styles.recordMarker}>
            {isRecord && <Icon glyph={Trophy} size="sm" color="accentText" />}
          </View>
        </TextColumn>
        <View style={[styles.timeColumn, { minWidth: MIN_COLUMN_WIDTHS.time * fontScale }]}>
          <AppText variant="caption" align="end">
            {formatDate(startTime, 'time')}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="end">
            {duration}
          </AppText>
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: TIGHT_SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  number: { minWidth: ICON_SIZE.md, fontVariant: ['tabular-nums'] },
  barColumn: { flexDirection: 'row', alignItems: 'center', gap: TIGHT_SPACING.sm },
  barWithCaption: { flex: 1, gap: TIGHT_SPACING.xs },
  timeColumn: { marginStart: 'auto' },
  recordMarker: { width: ICON_SIZE.sm },
}));
