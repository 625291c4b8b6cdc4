import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { PlayerRanking } from '@/logic/stats/playerScores';
import { SPACING } from '@/theme/metrics';

import { MostImprovedCard } from './MostImprovedCard';
import { AppText } from '../ui/AppText';
import { AccentCard } from '../ui/cards/AccentCard';
import { Icon, type Glyph } from '../ui/Icon';

function HintCard({
  glyph,
  title,
  hint,
}: {
  glyph: Glyph;
  title: string;
  hint: string;
}): ReactNode {
  return (
    <AccentCard>
      <View style={styles.hint}>
        <Icon glyph={glyph} size="xl" color="accentText" />
        <AppText variant="sectionTitle" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      </View>
    </AccentCard>
  );
}

/** The most improved player, or the next step if there is nobody to compare. */
export function RankingHeadline({ ranking }: { ranking: PlayerRanking }): ReactNode {
  const { translate } = useLocalization();
  const { scores, unrankedPlayerIds } = ranking;

  if (scores.length + unrankedPlayerIds.length === 1) {
    return (
      <HintCard
        glyph={UsersRound}
        title={translate('ranking.soloTitle')}
        hint={translate('ranking.soloHint')}
      />
    );
  }
  if (scores.length === 0) {
    return (
      <HintCard
        glyph={Trophy}
        title={translate('ranking.emptyTitle')}
        hint={translate('ranking.emptyHint')}
      />
    );
  }
  return <MostImprovedCard scores={scores} />;
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg },
});
