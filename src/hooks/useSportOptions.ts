import { SPORT_IDS, type SportId } from '@/logic/models/sport';

import { useLocalization } from './useLocalization';

export function useSportOptions(): { value: SportId; label: string }[] {
  const { translate } = useLocalization();
  return SPORT_IDS.map((sportId) => ({ value: sportId, label: translate(`sports.${sportId}`) }));
}
