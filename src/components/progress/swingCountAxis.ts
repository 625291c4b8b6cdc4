import type { Progress } from '@/logic/stats/progress';

import type { Domain } from '../ui/charts/plot';

const MIN_AXIS_SWING_COUNT = 10;

export function getSwingCountDomain({ maxPeriodSwingCount }: Progress): Domain {
  return [0, Math.max(maxPeriodSwingCount, MIN_AXIS_SWING_COUNT)];
}
