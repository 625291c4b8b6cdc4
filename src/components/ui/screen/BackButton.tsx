import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { IconButton } from '../IconButton';

export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { translate, direction } = useLocalization();

  return (
    <IconButton
      glyph={direction === 'rtl' ? ChevronRight : ChevronLeft}
      color="textPrimary"
      accessibilityLabel={translate('common.back')}
      onPress={onPress}
    />
  );
}
