import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { returnToMeasure } from '@/components/shell/navigation';
import { EmptyState } from '@/components/ui/screen/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { useLocalization } from '@/hooks/useLocalization';

export default function NotFoundScreen(): ReactNode {
  const { translate } = useLocalization();

  return (
    <Screen>
      <EmptyState
        glyph={Compass}
        title={translate('errors.notFound')}
        action={{ label: translate('common.goToMeasure'), onPress: returnToMeasure }}
      />
    </Screen>
  );
}
