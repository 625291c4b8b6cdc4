import type { ReactNode } from 'react';

import { useIsRecord } from '@/hooks/useIsRecord';
import { useToastStore } from '@/hooks/useStores';

import { ParticleBurst } from '../../ui/ParticleBurst';

/** Celebrates a new record once, as its toast appears. */
export function RecordBurst({ radius }: { radius: number }): ReactNode {
  const swingId = useToastStore(
    ({ toasts }) => toasts.find((toast) => toast.kind === 'swing')?.swingId,
  );
  const isNewRecord = useIsRecord(swingId);

  return isNewRecord && <ParticleBurst key={swingId} radius={radius} />;
}
