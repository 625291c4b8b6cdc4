import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import type { Progress } from '@/logic/stats/progress';
import { MIN_TREND_DAY_COUNT } from '@/logic/stats/trend';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Icon, type Glyph } from '../ui/Icon';
import { Row } from '../ui/Row';
import { TitledText } from '../ui/TitledText';

/** Explains charts that are empty, or that hold only the player's first day. */
export function ChartNotice({ progress }: { progress: Progress }): ReactNode {
  const styles = useStyles();
  const { translate } = useLocalization();
  const { activeDayCount, missingTrendDayCount, isFirstDay } = progress;

  if (activeDayCount === 0) {
    return (
      <Notice
        glyph={ChartLine}
        title={translate('progress.empty')}
        message={translate('progress.emptyHint')}
      />
    );
  }
  if (!isFirstDay) return null;

  // A day without a regular swing is active, but does not count toward the trend.
  const trendDayCount = MIN_TREND_DAY_COUNT - missingTrendDayCount;

  return (
    <Notice
      glyph={Flag}
      title={translate('progress.firstDay')}
      message={translate('progress.trendHint', { count: missingTrendDayCount })}
    >
      <Row gap="xs" style={styles.days}>
        {Array.from({ length: MIN_TREND_DAY_COUNT }, (_, dayIndex) => (
          <View
            key={dayIndex}
            style={[styles.day, dayIndex < trendDayCount && styles.countedDay]}
          />
        ))}
      </Row>
    </Notice>
  );
}

interface NoticeProps {
  glyph: Glyph;
  title: string;
  message: string;
  children?: ReactNode;
}

function Notice({ glyph, title, message, children }: NoticeProps): ReactNode {
  const styles = useStyles();

  return (
    <Row accessible gap="md" style={styles.notice}>
      <Icon glyph={glyph} color="accentText" />
      <TitledText title={title} text={message}>
        {children}
      </TitledText>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADIUS.sm,
  },
  days: { marginTop: SPACING.sm },
  day: { flex: 1, height: SPACING.xs, backgroundColor: colors.border, borderRadius: RADIUS.full },
  countedDay: { backgroundColor: colors.accent },
}));
