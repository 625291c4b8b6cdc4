import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { SPACING } from '@/theme/metrics';

import { openSession } from '../shell/navigation';
import { DetailRow } from '../ui/cards/DetailRow';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';

interface SessionLinkProps {
  stats: SessionStats;
  style?: StyleProp<ViewStyle>;
}

export function SessionLink({ stats, style }: SessionLinkProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const { translate, formatSpeed } = useLocalization();
  const details = [
    translate('common.swingCount', { count: stats.swingCount }),
    translate('session.bestSpeed', { speed: formatSpeed(stats.bestKmh).text }),
  ];

  return (
    <DetailRow
      glyph={ChartColumn}
      title={translate('session.summary')}
      details={details}
      onPress={() => openSession(stats.sessionId)}
      style={[surface, styles.link, style]}
    />
  );
}

const styles = StyleSheet.create({
  link: { padding: SPACING.md },
});
