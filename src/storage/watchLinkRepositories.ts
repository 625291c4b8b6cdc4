import { z } from 'zod';

import { idSchema } from '@/logic/models/fields';
import { linkStateSchema, type LinkState } from '@/logic/watch/linkState';
import type { KeyValueStorage } from '@/services/types';

import { createValueRepository, type ValueRepository } from './valueRepository';

const LINK_STATE_KEY = 'watchLink';
const DELIVERY_RECORD_KEY = 'watchDeliveries';

const deliveryRecordSchema = z.object({
  /** The latest outbox entries that the phone has saved, oldest first. */
  deliveredIds: z.array(idSchema),
  /** The swings whose write has started and is not known to have succeeded. */
  pendingSwingIds: z.array(idSchema),
  /** The Unix time at which the user last deleted all data, or 0. */
  discardBeforeMs: z.number(),
});
export type DeliveryRecord = z.infer<typeof deliveryRecordSchema>;

export function createLinkStateRepository(storage: KeyValueStorage): ValueRepository<LinkState> {
  return createValueRepository({ storage, key: LINK_STATE_KEY, schema: linkStateSchema });
}

export function createDeliveryRepository(
  storage: KeyValueStorage,
): ValueRepository<DeliveryRecord> {
  return createValueRepository({ storage, key: DELIVERY_RECORD_KEY, schema: deliveryRecordSchema });
}
