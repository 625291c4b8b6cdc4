import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { EmptyState } from '../ui/screen/EmptyState';
import { Screen } from '../ui/screen/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { translate } = useLocalization();

  return (
    <Screen>
      <EmptyState
        glyph={TriangleAlert}
        title={translate('errors.crashTitle')}
        message={translate('errors.crashHint')}
        action={{ label: translate('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
