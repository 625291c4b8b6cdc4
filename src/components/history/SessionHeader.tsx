import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Podium from 'lucide-react-native/icons/podium';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useSession } from '@/hooks/useSession';
import { useSessionTitle } from '@/hooks/useSessionTitle';
import { createStylesHook } from '@/hooks/useTheme';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import type { SwingSummary } from '@/logic/models/swing';
import { summarizeSession } from '@/logic/stats/sessionStats';
import { BORDER_WIDTH, RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { SessionSparkline } from './SessionSparkline';
import { openContestResult } from '../contest/navigation';
import { useSessionStanding } from '../contest/useSessionStanding';
import { openSession } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';
import { Touchable } from '../ui/Touchable';
import { UserText } from '../ui/UserText';
import { WORKOUT_GLYPHS } from '../workout/workoutGlyphs';

interface SessionHeaderProps {
  /** Never empty, and oldest first. */
  swings: SwingSummary[];
  isExpanded: boolean;
  onExpandedChange: (sessionId: string, isExpanded: boolean) => void;
}

/** Opens the session's summary or its contest. The trailing button shows or hides its swings. */
export const SessionHeader = memo(function SessionHeader({
  swings,
  isExpanded,
  onExpandedChange,
}: SessionHeaderProps): ReactNode {
  const styles = useStyles();
  const { translate, formatDate, formatSpeed } = useLocalization();
  const { sessionId, sportId, startTime, swingCount, bestKmh } = summarizeSession(swings);
  const title = useSessionTitle(sessionId);
  const workout = useSession(sessionId)?.workout;
  const standing = useSessionStanding(sessionId);
  const rankText =
    standing &&
    translate('contest.rankOf', { rank: standing.rank, total: standing.rankedPlayerCount });
  const glyph = workout ? WORKOUT_GLYPHS[workout.plan.kind] : SPORT_GLYPHS[sportId];
  const heading = title ?? translate(`sports.${sportId}`);
  const time = formatDate(startTime, 'time');
  const swingCountText = translate('common.swingCount', { count: swingCount });
  const best = formatSpeed(bestKmh);

  return (
    <View style={styles.header}>
      <Touchable
        accessibilityLabel={joinSpokenDetails(
          translate(`session.title.${sportId}`),
          title,
          rankText,
          swingCountText,
          translate('session.bestSpeed', { speed: best.text }),
          time,
        )}
        onPress={() => (standing ? openContestResult(standing.contestId) : openSession(sessionId))}
        style={styles.link}
      >
        <View style={styles.glyph}>
          <Icon glyph={standing ? Podium : glyph} color="accentText" />
        </View>
        <View style={layoutStyles.shrink}>
          <UserText variant="bodyStrong">{joinDetails(heading, rankText ?? time)}</UserText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(swingCountText, translate('session.bestSpeed', { speed: best.value }))}
          </AppText>
        </View>
        <SessionSparkline swings={swings} />
      </Touchable>
      <Touchable
        accessibilityLabel={joinSpokenDetails(
          translate(isExpanded ? 'history.hideSwings' : 'history.showSwings'),
          heading,
          time,
        )}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(sessionId, !isExpanded)}
        style={[layoutStyles.centered, styles.toggle]}
      >
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size="md" />
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', backgroundColor: colors.surfaceRaised },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: TIGHT_SPACING.md,
  },
  glyph: { padding: SPACING.sm, borderRadius: RADIUS.sm, backgroundColor: colors.surface },
  toggle: { borderColor: colors.border, borderStartWidth: BORDER_WIDTH },
}));
