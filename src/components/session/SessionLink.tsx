import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { SPACING } from '@/theme/metrics';

import { openSession } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Chevron } from '../ui/Chevron';
import { GlyphTile } from '../ui/GlyphTile';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

interface SessionLinkProps {
  stats: SessionStats;
  style?: StyleProp<ViewStyle>;
}

export function SessionLink({ stats, style }: SessionLinkProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const { translate, formatSpeed } = useLocalization();
  const title = translate('session.summary');
  const details = [
    translate('common.swingCount', { count: stats.swingCount }),
    translate('session.bestSpeed', { speed: formatSpeed(stats.bestKmh).text }),
  ];

  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(title, ...details)}
      onPress={() => openSession(stats.sessionId)}
      style={[surface, styles.link, style]}
    >
      <GlyphTile glyph={ChartColumn} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(...details)}
        </AppText>
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
