import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { closeScreen } from '@/components/shell/navigation';
import { SwingDetail } from '@/components/swing/SwingDetail';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { LoadingState } from '@/components/ui/screen/LoadingState';
import { Screen } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useSwing } from '@/hooks/useSwing';

export default function SwingScreen(): ReactNode {
  const { translate } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, swing, retryRead } = useSwing(id);

  return (
    <Screen>
      {status === 'ready' ? (
        <SwingDetail key={swing.id} swing={swing} onMoved={retryRead} />
      ) : (
        <BackHeader />
      )}
      {status === 'loading' && <LoadingState />}
      {status === 'missing' && (
        <EmptyState
          glyph={SearchX}
          title={translate('swing.missing')}
          message={translate('swing.missingHint')}
          action={{ label: translate('common.goBack'), onPress: closeScreen }}
        />
      )}
      {status === 'failed' && (
        <EmptyState
          glyph={CircleAlert}
          title={translate('swing.readFailed')}
          message={translate('history.loadFailedHint')}
          action={{ label: translate('common.retry'), onPress: retryRead }}
        />
      )}
    </Screen>
  );
}
