import type { Handedness } from '@/logic/models/settings';

import { useLocalization } from './useLocalization';

/** The options of a handedness control, ordered so that a row has Left on the left in any language. */
export function useHandednessOptions(): { value: Handedness; label: string }[] {
  const { translate, direction } = useLocalization();
  const hands: Handedness[] = direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];

  return hands.map((hand) => ({ value: hand, label: translate(`settings.hands.${hand}`) }));
}
