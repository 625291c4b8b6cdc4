import { FlashList } from '@shopify/flash-list';
import Podium from 'lucide-react-native/icons/podium';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openContestSetup } from '@/components/contest/navigation';
import { PastContestRow } from '@/components/contest/PastContestRow';
import { useContestHistory } from '@/components/contest/useContestHistory';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { ToastSpacer } from '@/components/toasts/ToastSpacer';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/cards/CardSegment';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { Screen, ScreenFooter } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { selectPlayedContests } from '@/logic/contests/contestResult';
import { SPACING } from '@/theme/metrics';

export default function PastContestsScreen(): ReactNode {
  const { translate } = useLocalization();
  const history = useContestHistory();
  const contests = selectPlayedContests(history);
  const newContestAction = { label: translate('contest.new'), onPress: openContestSetup };

  return (
    <Screen>
      <BackHeader title={translate('contest.past.title')} />
      <HistoryLoadGate>
        <StorageNotice style={styles.notice} />
        {contests.length === 0 ? (
          <EmptyState
            glyph={Podium}
            title={translate('contest.past.empty')}
            message={translate('contest.hint')}
            action={newContestAction}
          />
        ) : (
          <>
            <FlashList
              data={contests}
              keyExtractor={(contest) => contest.id}
              renderItem={({ item: contest, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === contests.length - 1}>
                  <PastContestRow contest={contest} history={history} />
                </CardSegment>
              )}
              ListFooterComponent={ToastSpacer}
              contentContainerStyle={styles.list}
            />
            <ScreenFooter>
              <Button glyph={Podium} {...newContestAction} />
            </ScreenFooter>
          </>
        )}
      </HistoryLoadGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
});
