import { linkStateSchema, type LinkState } from '@/logic/watch/linkState';
import type { KeyValueStorage } from '@/services/types';

import { LINK_STATE_KEY } from './storageKeys';
import { createValueRepository, type ValueRepository } from './valueRepository';

export function createLinkStateRepository(storage: KeyValueStorage): ValueRepository<LinkState> {
  return createValueRepository({ storage, key: LINK_STATE_KEY, schema: linkStateSchema });
}
