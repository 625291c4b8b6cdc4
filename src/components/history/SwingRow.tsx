import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useSwingStore } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import type { SwingSummary } from '@/logic/models/swing';
import { getLocalStartTime } from '@/logic/time/localTime';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { openSwing } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { GlyphTile } from '../ui/GlyphTile';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';
import { QuantityText } from '../ui/stats/QuantityText';
import { TextColumn } from '../ui/TextColumn';
import { Touchable } from '../ui/Touchable';

interface SwingRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  swing: SwingSummary;
}

export function SwingRow({ swing, ...accessibilityProps }: SwingRowProps): ReactNode {
  const styles = useStyles();
  const { translate, formatDate, formatDuration, formatSpeed } = useLocalization();
  const isRecord = useIsRecord(swing.id);
  const isUnsaved = useSwingStore((state) => state.unsavedSwingIds.has(swing.id));

  const sportName = translate(`sports.${swing.sportId}`);
  const time = formatDate(getLocalStartTime(swing), 'timeWithSeconds');
  const speed = formatSpeed(swing.maxSpeedKmh);
  const duration = formatDuration(swing.durationMs).text;
  const accessibilityLabel = joinSpokenDetails(
    sportName,
    speed.text,
    isRecord && translate('common.record'),
    time,
    duration,
    swing.hasNote && translate('history.hasNote'),
    isUnsaved && translate('history.unsaved'),
  );

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => openSwing(swing.id)}
      style={styles.row}
      {...accessibilityProps}
    >
      <GlyphTile glyph={SPORT_GLYPHS[swing.sportId]} />
      <Row isJustified style={layoutStyles.fill}>
        <TextColumn>
          <Row gap="xs">
            <AppText variant="bodyStrong">{time}</AppText>
            {swing.hasNote && <Icon glyph={StickyNote} size="sm" />}
          </Row>
          <AppText variant="caption" color={isUnsaved ? 'danger' : 'textSecondary'}>
            {joinDetails(isUnsaved ? translate('history.unsaved') : sportName, duration)}
          </AppText>
        </TextColumn>
        <Row>
          {isRecord && <Icon glyph={Trophy} size="md" color="accentText" />}
          <QuantityText
            quantity={speed}
            variant="valueSmall"
            color={isRecord ? 'accentText' : 'textPrimary'}
          />
        </Row>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: TIGHT_SPACING.md,
    backgroundColor: colors.surface,
  },
}));
