import { z } from 'zod';

import { sportIdSchema } from '@/logic/models/sport';
import { preferencesSchema } from '@/logic/watch/messages';
import type { KeyValueStorage } from '@/services/types';

import { WATCH_SETTINGS_KEY } from './storageKeys';
import { createValueRepository, type ValueRepository } from './valueRepository';

/** What the watch keeps between launches, so that it can measure without the phone. */
const watchSettingsSchema = preferencesSchema.extend({
  sportId: sportIdSchema,
  /** The phone's clock minus the watch's clock. */
  clockOffsetMs: z.number(),
});
export type WatchSettings = z.infer<typeof watchSettingsSchema>;

export function createWatchSettingsRepository(
  storage: KeyValueStorage,
): ValueRepository<WatchSettings> {
  return createValueRepository({ storage, key: WATCH_SETTINGS_KEY, schema: watchSettingsSchema });
}
