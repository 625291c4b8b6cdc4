import Podium from 'lucide-react-native/icons/podium';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { selectPlayedContests } from '@/logic/contests/contestResult';
import { SPACING } from '@/theme/metrics';

import { openPastContests } from './navigation';
import { useContestHistory } from './useContestHistory';
import { CardList } from '../ui/cards/CardList';
import { LinkRow } from '../ui/cards/ListRow';

/** Renders nothing until a contest has been played. */
export function PastContestsLink(): ReactNode {
  const { translate, formatNumber } = useLocalization();
  const contestCount = selectPlayedContests(useContestHistory()).length;
  if (contestCount === 0) return null;

  return (
    <View style={styles.link}>
      <CardList>
        <LinkRow
          glyph={Podium}
          label={translate('contest.past.title')}
          value={formatNumber(contestCount)}
          onPress={openPastContests}
        />
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: SPACING.md },
});
