import { z } from 'zod';

import { idSchema } from '@/logic/models/fields';
import type { KeyValueStorage } from '@/services/types';

import { DELIVERY_RECORD_KEY } from './storageKeys';
import { createValueRepository, type ValueRepository } from './valueRepository';

const deliveryRecordSchema = z.object({
  /** The latest outbox entries that the phone has saved, oldest first. */
  deliveredIds: z.array(idSchema),
  /** The swings whose write has started and is not known to have succeeded. */
  pendingSwingIds: z.array(idSchema),
  /** The Unix time at which the user last deleted all data, or 0. */
  discardBeforeMs: z.number(),
});
export type DeliveryRecord = z.infer<typeof deliveryRecordSchema>;

export function createDeliveryRepository(
  storage: KeyValueStorage,
): ValueRepository<DeliveryRecord> {
  return createValueRepository({ storage, key: DELIVERY_RECORD_KEY, schema: deliveryRecordSchema });
}
