import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { Icon } from './Icon';

/** A disclosure indicator that points in the reading direction. */
export function Chevron(): ReactNode {
  const { direction } = useLocalization();
  return <Icon glyph={direction === 'rtl' ? ChevronLeft : ChevronRight} size="md" />;
}
