import { z } from 'zod';

import { settingsSchema, type Settings } from '@/logic/models/settings';
import type { KeyValueStorage } from '@/services/types';

import { SETTINGS_KEY } from './storageKeys';
import { createValueRepository, type ValueRepository } from './valueRepository';

/** Validates each field separately, so that an invalid one does not reset the others. */
function pickValidFields(fields: Record<string, unknown>): Partial<Settings> {
  const validEntries = Object.entries(settingsSchema.shape)
    .filter(([name, fieldSchema]) => fieldSchema.safeParse(fields[name]).success)
    .map(([name]) => [name, fields[name]]);
  return Object.fromEntries(validEntries);
}

const storedSettingsSchema = z.record(z.string(), z.unknown()).transform(pickValidFields);

export function createSettingsRepository(
  storage: KeyValueStorage,
): ValueRepository<Partial<Settings>> {
  return createValueRepository({ storage, key: SETTINGS_KEY, schema: storedSettingsSchema });
}
