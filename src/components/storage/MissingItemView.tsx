import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { HistoryLoadGate } from './HistoryLoadGate';
import { StorageNotice } from './StorageNotice';
import { closeScreen } from '../shell/navigation';
import { EmptyState } from '../ui/screen/EmptyState';
import { LoadingState } from '../ui/screen/LoadingState';
import { BackHeader } from '../ui/screen/ScreenHeader';

interface MissingItemViewProps {
  title: string;
  message: string;
  /** Keeps the loading state after the history has loaded. */
  isLoading?: boolean;
}

/** The content of a pushed screen whose item has not loaded yet, or does not exist. */
export function MissingItemView({ title, message, isLoading }: MissingItemViewProps): ReactNode {
  const { translate } = useLocalization();

  return (
    <>
      <BackHeader />
      <HistoryLoadGate>
        <StorageNotice style={styles.notice} />
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            glyph={SearchX}
            title={title}
            message={message}
            action={{ label: translate('common.goBack'), onPress: closeScreen }}
          />
        )}
      </HistoryLoadGate>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg },
});
