import { getUtcOffsetMinutes } from '@/logic/time/timeZones';
import { createDefaultWatchSettings, type WatchSettings } from '@/logic/watch/watchSettings';
import { WATCH_SETTINGS_FORMAT } from '@/storage/formats/entityFormats';
import { loadOutboxRepository, type OutboxRepository } from '@/storage/outboxRepository';
import { createStorageContext } from '@/storage/repository';
import { WATCH_SETTINGS_KEY } from '@/storage/storageKeys';
import { createValueRepository, type ValueRepository } from '@/storage/valueRepository';
import type { WriteQueue } from '@/storage/writeQueue';

import type { WatchServices } from './watchServices';

interface WatchStorage {
  settingsRepository: ValueRepository<WatchSettings>;
  outbox: OutboxRepository;
  writeQueue: WriteQueue;
}

export async function loadWatchStorage(services: WatchServices): Promise<WatchStorage> {
  const context = createStorageContext(services, () => null);
  const defaultSettings = createDefaultWatchSettings(
    getUtcOffsetMinutes(services.getTimeMs(), null),
  );
  const settingsRepository = createValueRepository(context, {
    key: WATCH_SETTINGS_KEY,
    format: WATCH_SETTINGS_FORMAT,
    applyDefaults: (stored) => ({ ...defaultSettings, ...stored }),
  });
  await settingsRepository.loadData();

  return {
    settingsRepository,
    outbox: await loadOutboxRepository(context),
    writeQueue: context.writeQueue,
  };
}
